import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { PICKED_FILE_PATH } from '../../constants/directories';
import type { DocumentPicker } from '../types';
import { prepareFile, removeUri } from './files';

export const expoDocumentPicker: DocumentPicker = {
  async pickFile() {
    // Storage providers report unreliable MIME types, and only a local copy supports ranged reads.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const uri = assets?.[0]?.uri;
    if (!uri) return null;
    try {
      await new File(uri).move(prepareFile(PICKED_FILE_PATH), { overwrite: true });
    } finally {
      removeUri(uri);
    }
    return PICKED_FILE_PATH;
  },
};
