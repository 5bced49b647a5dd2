import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FilePath, FileStorage } from '../types';

export function resolveFileUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'document' ? Paths.document : Paths.cache, ...segments);
}

/** Returns the file at `path` after creating its parent directories, which expo-file-system does not do. */
export function prepareFile(path: FilePath): File {
  const file = new File(resolveFileUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Removes the file or directory at `uri`, if it exists. */
export function removeUri(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

export const expoFiles: FileStorage = {
  async write(path, bytes) {
    // Native writes are not atomic: without the rename, a full disk would leave a truncated file at `path`.
    const temporaryPath: FilePath = `${path}.tmp`;
    try {
      const temporaryFile = prepareFile(temporaryPath);
      temporaryFile.write(bytes);
      temporaryFile.moveSync(new File(resolveFileUri(path)), { overwrite: true });
    } finally {
      removeUri(resolveFileUri(temporaryPath));
    }
  },
  append: async (path, bytes) => prepareFile(path).write(bytes, { append: true }),
  read: async (path) => new File(resolveFileUri(path)).bytes(),
  async readRange(path, offset, byteCount) {
    const handle = new File(resolveFileUri(path)).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  getSize: async (path) => new File(resolveFileUri(path)).size,
  exists: async (path) => Paths.info(resolveFileUri(path)).exists,
  remove: async (path) => removeUri(resolveFileUri(path)),
  getUri: async (path) => resolveFileUri(path),
};
