export const PHOTO_DIRECTORY = 'document/photos';
export const BACKUP_DIRECTORY = 'cache/backups';
export const PDF_DIRECTORY = 'cache/documents';
export const EXPORT_DIRECTORY = 'cache/exports';
export const FEED_IMAGE_DIRECTORY = 'cache/feed';
/** The copy of the file that was last chosen in the document picker. */
export const PICKED_FILE_PATH = 'cache/picked-file';

/** Expo modules write here. The adapters remove each file after use, unless the process ends first. */
const NATIVE_OUTPUT_DIRECTORIES = [
  'cache/DocumentPicker',
  'cache/ImageManipulator',
  'cache/ImagePicker',
  'cache/Print',
] as const;

/** Every path that can hold records or images. Erasing a device removes them. */
export const DATA_PATHS = [
  PHOTO_DIRECTORY,
  BACKUP_DIRECTORY,
  PDF_DIRECTORY,
  EXPORT_DIRECTORY,
  FEED_IMAGE_DIRECTORY,
  PICKED_FILE_PATH,
  ...NATIVE_OUTPUT_DIRECTORIES,
] as const;
