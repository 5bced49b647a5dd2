import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { Crypto } from '../types';
import { encodeHex } from '../../utils/encodeHex';

export const expoCrypto: Crypto = {
  generateId: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(bytes) {
    return encodeHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))));
  },
  async encrypt(plaintext, keyHex, additionalData) {
    const key = await AESEncryptionKey.import(keyHex, 'hex');
    return (await aesEncryptAsync(plaintext, key, { additionalData })).combined();
  },
  async decrypt(sealed, keyHex, additionalData) {
    const key = await AESEncryptionKey.import(keyHex, 'hex');
    const sealedData = AESSealedData.fromCombined(sealed);
    const plaintext = await aesDecryptAsync(sealedData, key, { additionalData });
    // Android returns its whole output buffer, whose size is only an upper bound of the plaintext's.
    return plaintext.subarray(0, sealed.length - sealedData.ivSize - sealedData.tagSize);
  },
};
