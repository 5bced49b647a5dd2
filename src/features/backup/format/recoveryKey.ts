import type { Crypto } from '../../../services/types';

/** Crockford's Base32, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 140 bits, at 5 bits per character. */
const KEY_LENGTH = 28;
const KEY_PATTERN = new RegExp(`^[${ALPHABET}]{${KEY_LENGTH}}$`);
/** Whitespace, zero-width characters, and the dashes that keyboards substitute for a hyphen. */
const SEPARATOR_PATTERN = /[\s\u200B-\u2015\u2212\u30FC_-]/g;

function insertHyphens(characters: string): string {
  return characters.replace(/.{4}(?!$)/g, '$&-');
}

/** Returns a key in canonical form: 7 hyphen-separated groups of 4 characters. */
export function generateRecoveryKey(crypto: Pick<Crypto, 'getRandomBytes'>): string {
  const bytes = crypto.getRandomBytes(KEY_LENGTH);
  return insertHyphens(Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join(''));
}

/** Returns the canonical form of a typed key, or null when `text` cannot be a key. */
export function normalizeRecoveryKey(text: string): string | null {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/U/g, 'V');
  return KEY_PATTERN.test(characters) ? insertHyphens(characters) : null;
}
