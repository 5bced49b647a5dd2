import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Crypto } from '../../src/services/types';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const nodeCrypto: Crypto = {
  generateId: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  async encrypt(plaintext, keyHex, associatedData) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), nonce).setAAD(associatedData);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt(sealed, keyHex, associatedData) {
    const nonce = sealed.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), nonce)
      .setAAD(associatedData)
      .setAuthTag(sealed.subarray(-TAG_LENGTH));
    return Buffer.concat([decipher.update(sealed.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()]);
  },
};
