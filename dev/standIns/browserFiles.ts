import type { FilePath, FileStorage } from '../../src/services/types';
import { throwIfFailing, type Faults } from './faults';

const toEntryName = (path: string): string => encodeURIComponent(path);

async function getBrowserFile(path: FilePath): Promise<File> {
  const root = await navigator.storage.getDirectory();
  return (await root.getFileHandle(toEntryName(path))).getFile();
}

/** Keeps files in the origin private file system, flat, with the encoded path as the name. */
export function createBrowserFiles(faults: Faults): FileStorage {
  async function writeBytes(path: FilePath, bytes: Uint8Array, isAppending: boolean): Promise<void> {
    throwIfFailing(faults.isFileWriteFailing, 'ENOSPC: No space left on device');
    const handle = await (
      await navigator.storage.getDirectory()
    ).getFileHandle(toEntryName(path), { create: true });
    const position = isAppending ? (await handle.getFile()).size : 0;
    const stream = await handle.createWritable({ keepExistingData: isAppending });
    await stream.write({ type: 'write', position, data: new Uint8Array(bytes) });
    await stream.close();
  }

  return {
    write: (path, bytes) => writeBytes(path, bytes, false),
    append: (path, bytes) => writeBytes(path, bytes, true),
    read: async (path) => new Uint8Array(await (await getBrowserFile(path)).arrayBuffer()),
    readRange: async (path, offset, byteCount) =>
      new Uint8Array(await (await getBrowserFile(path)).slice(offset, offset + byteCount).arrayBuffer()),
    getSize: async (path) => (await getBrowserFile(path)).size,
    exists: (path) => getBrowserFile(path).then(Boolean, () => false),
    async remove(path) {
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys()) {
        if (name === toEntryName(path) || name.startsWith(toEntryName(`${path}/`)))
          await root.removeEntry(name);
      }
    },
    getUri: async (path) => URL.createObjectURL(await getBrowserFile(path)),
  };
}
