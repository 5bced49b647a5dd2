import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import type { Crypto } from '../types';
import { encodeHex } from '../../utils/encodeHex';

export const expoCrypto: Crypto = {
  generateId: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(bytes) {
    return encodeHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))));
  },
};
