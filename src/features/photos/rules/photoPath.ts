import type { FilePath } from '../../../services/types';

/** `hash` is the SHA-256 of the file's content. */
export function getPhotoPath(hash: string): FilePath {
  return `document/photos/${hash}.jpg`;
}
