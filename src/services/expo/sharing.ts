import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../types';
import { resolveFileUri } from './files';

export const expoSharing: Sharing = {
  // Android uses `mimeType`; iOS infers the type from the file extension.
  shareFile: (path, mimeType) => shareAsync(resolveFileUri(path), { mimeType }),
};
