/** Omits `http://`, which is the default scheme of a typed address. */
export function formatAddress(address: string): string {
  return address.replace(/^http:\/\//, '');
}

export function formatPairingCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** Formats a positive duration as `m:ss`, rounded up to a whole second. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
