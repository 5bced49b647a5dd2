import { File, Paths } from 'expo-file-system';
import { expoFiles } from '../../src/services/expo/files';

// expo-file-system's own in-memory mock stands in for the native module.
const readBytes = async (path: Parameters<typeof expoFiles.read>[0]) => [...(await expoFiles.read(path))];

afterEach(async () => {
  jest.restoreAllMocks();
  await expoFiles.remove('document/photos');
});

test('writing creates parent directories and replaces the file', async () => {
  await expoFiles.write('document/photos/a/1.jpg', Uint8Array.of(1, 2, 3));
  await expoFiles.write('document/photos/a/1.jpg', Uint8Array.of(4));
  expect(await readBytes('document/photos/a/1.jpg')).toEqual([4]);
});

test('a failed write keeps the previous contents and leaves no temporary file', async () => {
  await expoFiles.write('document/photos/1.jpg', Uint8Array.of(1));
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    this.create();
    throw new Error('ENOSPC');
  });
  await expect(expoFiles.write('document/photos/1.jpg', Uint8Array.of(2))).rejects.toThrow('ENOSPC');
  expect(await readBytes('document/photos/1.jpg')).toEqual([1]);
  expect(await expoFiles.exists('document/photos/1.jpg.tmp')).toBe(false);
});

test('appending creates the file and then extends it', async () => {
  await expoFiles.append('cache/exports/ledger.csv', Uint8Array.of(1));
  await expoFiles.append('cache/exports/ledger.csv', Uint8Array.of(2));
  expect(await readBytes('cache/exports/ledger.csv')).toEqual([1, 2]);
});

test('removing a directory removes its contents', async () => {
  await expoFiles.write('document/photos/1.jpg', Uint8Array.of(1));
  await expoFiles.remove('document/photos');
  expect(await expoFiles.exists('document/photos/1.jpg')).toBe(false);
});

test('removing a missing path is not an error', async () => {
  await expect(expoFiles.remove('cache/missing')).resolves.toBeUndefined();
});

test('paths resolve below the document and cache directories', async () => {
  expect(await expoFiles.getUri('document/a.jpg')).toBe(new File(Paths.document, 'a.jpg').uri);
  expect(await expoFiles.getUri('cache/a.pdf')).toBe(new File(Paths.cache, 'a.pdf').uri);
});
