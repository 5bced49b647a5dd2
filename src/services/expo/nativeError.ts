/** Expo modules derive `code` from the native exception's class name. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
