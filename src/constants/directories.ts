export const PHOTO_DIRECTORY = 'document/photos';
export const BACKUP_DIRECTORY = 'cache/backups';
/** The copy of the file that was last chosen in the document picker. */
export const PICKED_FILE_PATH = 'cache/picked-file';
