import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Crypto } from '../../src/services/types';

export const nodeCrypto: Crypto = {
  generateId: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
