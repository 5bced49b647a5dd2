import { existsSync } from 'node:fs';
import { appendFile, mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { throwIfFailing, type Faults } from '../../dev/standIns/faults';
import type { FileStorage } from '../../src/services/types';

export function createNodeFiles(getRootDirectory: () => string, faults: Faults): FileStorage {
  const resolvePath = (filePath: string) => path.join(getRootDirectory(), filePath);
  async function prepareWrite(filePath: string) {
    throwIfFailing(faults.isFileWriteFailing, 'ENOSPC: No space left on device');
    await mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
    return resolvePath(filePath);
  }
  return {
    write: async (filePath, bytes) => writeFile(await prepareWrite(filePath), bytes),
    append: async (filePath, bytes) => appendFile(await prepareWrite(filePath), bytes),
    read: async (filePath) => new Uint8Array(await readFile(resolvePath(filePath))),
    async readRange(filePath, offset, byteCount) {
      const handle = await open(resolvePath(filePath));
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    getSize: async (filePath) => (await stat(resolvePath(filePath))).size,
    exists: async (filePath) => existsSync(resolvePath(filePath)),
    remove: (filePath) => rm(resolvePath(filePath), { recursive: true, force: true }),
    getUri: async (filePath) => `file://${resolvePath(filePath)}`,
  };
}
