import { PHOTO_DIRECTORY } from '../../../constants/directories';
import type { FilePath } from '../../../services/types';

/** `hash` is the SHA-256 of the file's content. */
export function getPhotoPath(hash: string): FilePath {
  return `${PHOTO_DIRECTORY}/${hash}.jpg`;
}
