/** Secure storage outlives an iOS reinstall, so a new database clears every key listed here. */
export const SECURE_STORAGE_KEYS = {
  staffPin: 'staffPin',
  deviceToken: 'deviceToken',
  backupState: 'backupState',
} as const;
