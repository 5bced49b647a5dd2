export interface PairingLink {
  address: string;
  code: string;
}

const LINK_PATTERN = /^mekiki:\/\/pair\?address=([^&]+)&code=(\d{6})$/;

export function buildPairingLink({ address, code }: PairingLink): string {
  return `mekiki://pair?address=${encodeURIComponent(address)}&code=${code}`;
}

/** Returns null when `text` is the content of any other QR code. */
export function parsePairingLink(text: string): PairingLink | null {
  const [, encodedAddress, code] = LINK_PATTERN.exec(text.trim()) ?? [];
  if (!encodedAddress || !code) return null;
  try {
    return { address: decodeURIComponent(encodedAddress), code };
  } catch {
    return null;
  }
}
