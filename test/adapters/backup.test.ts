import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { expoCrypto } from '../../src/services/expo/crypto';
import { expoDocumentPicker } from '../../src/services/expo/documentPicker';
import { expoFiles } from '../../src/services/expo/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(),
  AESEncryptionKey: { import: async (text: string, encoding: string) => `${encoding}:${text}` },
  AESSealedData: { fromCombined: jest.fn(() => ({ ivSize: 12, tagSize: 16 })) },
}));

const additionalData = Uint8Array.of(9);

test('encryption passes the key and the associated data, and leaves the nonce to the platform', async () => {
  jest.mocked(aesEncryptAsync).mockResolvedValue({ combined: async () => Uint8Array.of(7) } as any);
  expect(await expoCrypto.encrypt(Uint8Array.of(1), 'ab', additionalData)).toEqual(Uint8Array.of(7));
  expect(aesEncryptAsync).toHaveBeenCalledWith(Uint8Array.of(1), 'hex:ab', { additionalData });
});

test('decryption drops the unused end of the native output buffer', async () => {
  const sealed = new Uint8Array(30);
  jest.mocked(aesDecryptAsync).mockResolvedValue(Uint8Array.of(1, 2, 0, 0));
  expect(await expoCrypto.decrypt(sealed, 'ab', additionalData)).toEqual(Uint8Array.of(1, 2));
  expect(AESSealedData.fromCombined).toHaveBeenCalledWith(sealed);
  expect(aesDecryptAsync).toHaveBeenCalledWith(expect.anything(), 'hex:ab', { additionalData });
});

test('a ranged read starts at the offset and stops at the end of the file', async () => {
  await expoFiles.write('cache/range', Uint8Array.of(1, 2, 3));
  expect(await expoFiles.getSize('cache/range')).toBe(3);
  expect([...(await expoFiles.readRange('cache/range', 1, 5))]).toEqual([2, 3]);
});

test('a picked file is moved to the returned path', async () => {
  await expoFiles.write('cache/DocumentPicker/a.mekiki', Uint8Array.of(1));
  const uri = await expoFiles.getUri('cache/DocumentPicker/a.mekiki');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] } as any);
  const filePath = await expoDocumentPicker.pickFile();
  expect([...(await expoFiles.read(filePath!))]).toEqual([1]);
  expect(new File(uri).exists).toBe(false);
});

test('cancelling the document picker returns null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await expoDocumentPicker.pickFile()).toBeNull();
});
