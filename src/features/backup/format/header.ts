/** The plaintext header of a backup file, and the key derivation. docs/backup.md specifies both. */
import type { Crypto } from '../../../services/types';
import { AppError } from '../../../utils/AppError';
import { encodeHex } from '../../../utils/encodeHex';
import { normalizeRecoveryKey } from './recoveryKey';

const FORMAT_VERSION = 1;
const MAGIC = 'MEKIKIBK';
const SALT_BYTE_COUNT = 16;
const VERSION_OFFSET = 8;
const SALT_OFFSET = 12;
const KEY_CHECK_OFFSET = 44;
const CHECKSUM_OFFSET = 60;
export const HEADER_LENGTH = 68;

export interface BackupHeader {
  /** ASCII, as stored in the file. */
  text: string;
  /** The AES key of this file. It is not stored. */
  keyHex: string;
}

function hashText(crypto: Crypto, text: string): Promise<string> {
  return crypto.computeSha256(new TextEncoder().encode(text));
}

async function computeChecksum(crypto: Crypto, fields: string): Promise<string> {
  return (await hashText(crypto, fields)).slice(0, HEADER_LENGTH - CHECKSUM_OFFSET);
}

/** A recovery key is random, not chosen, so it needs no key stretching. */
async function deriveKeys(
  crypto: Crypto,
  salt: string,
  recoveryKey: string,
): Promise<{ keyHex: string; keyCheck: string }> {
  const canonicalKey = normalizeRecoveryKey(recoveryKey);
  if (!canonicalKey) throw new AppError('recoveryKey is malformed', 'backupErrors.wrongKey');
  const checkHash = await hashText(crypto, `check:${salt}:${canonicalKey}`);
  return {
    keyHex: await hashText(crypto, `encryption:${salt}:${canonicalKey}`),
    keyCheck: checkHash.slice(0, CHECKSUM_OFFSET - KEY_CHECK_OFFSET),
  };
}

export async function createHeader(crypto: Crypto, recoveryKey: string): Promise<BackupHeader> {
  const salt = encodeHex(crypto.getRandomBytes(SALT_BYTE_COUNT));
  const { keyHex, keyCheck } = await deriveKeys(crypto, salt, recoveryKey);
  const fields = MAGIC + String(FORMAT_VERSION).padStart(SALT_OFFSET - VERSION_OFFSET, '0') + salt + keyCheck;
  return { text: fields + (await computeChecksum(crypto, fields)), keyHex };
}

/** The checksum is verified first, so that corruption is not reported as a newer version or a wrong key. */
export async function parseHeader(
  crypto: Crypto,
  bytes: Uint8Array,
  recoveryKey: string,
): Promise<BackupHeader> {
  const text = String.fromCharCode(...bytes);
  if (!MAGIC.startsWith(text.slice(0, VERSION_OFFSET))) {
    throw new AppError(`The file does not start with ${MAGIC}`, 'backupErrors.notBackup');
  }
  if (text.length < HEADER_LENGTH) {
    throw new AppError(
      `The header has ${text.length} bytes, expected ${HEADER_LENGTH}`,
      'backupErrors.truncated',
    );
  }
  if (text.slice(CHECKSUM_OFFSET) !== (await computeChecksum(crypto, text.slice(0, CHECKSUM_OFFSET)))) {
    throw new AppError('The header checksum does not match', 'backupErrors.altered');
  }
  const version = Number(text.slice(VERSION_OFFSET, SALT_OFFSET));
  if (version > FORMAT_VERSION) {
    throw new AppError(`Format version ${version} exceeds ${FORMAT_VERSION}`, 'backupErrors.newerVersion');
  }
  const { keyHex, keyCheck } = await deriveKeys(
    crypto,
    text.slice(SALT_OFFSET, KEY_CHECK_OFFSET),
    recoveryKey,
  );
  if (keyCheck !== text.slice(KEY_CHECK_OFFSET, CHECKSUM_OFFSET)) {
    throw new AppError('recoveryKey does not match the key check', 'backupErrors.wrongKey');
  }
  return { text, keyHex };
}
