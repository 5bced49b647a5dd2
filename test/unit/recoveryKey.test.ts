import { generateRecoveryKey, normalizeRecoveryKey } from '../../src/features/backup/format/recoveryKey';
import { nodeCrypto } from '../support/nodeCrypto';

const CANONICAL_KEY = '7K3M-Q9XD-2HBT-V0RW-5NFC-8G1Z-YP4A';

test('a generated key is in canonical form', () => {
  const recoveryKey = generateRecoveryKey(nodeCrypto);
  expect(recoveryKey).toMatch(/^(\w{4}-){6}\w{4}$/);
  expect(normalizeRecoveryKey(recoveryKey)).toBe(recoveryKey);
});

test.each([
  ' 7k3m q9xd 2hbt v0rw\n5nfc 8g1z yp4a ',
  '7K3MQ9XD2HBTV0RW5NFC8G1ZYP4A',
  '７Ｋ３ＭーＱ９ＸＤ－２ＨＢＴ　Ｖ０ＲＷ—5NFC−8G1Z–YP4A',
  '7K3M-Q9XD-2HBT-UORW-5NFC-8GlZ-YP4A',
])('%j is normalized', (text) => {
  expect(normalizeRecoveryKey(text)).toBe(CANONICAL_KEY);
});

test.each(['', CANONICAL_KEY.slice(1), `${CANONICAL_KEY}A`, CANONICAL_KEY.replace('7', '?')])(
  '%j is not a key',
  (text) => {
    expect(normalizeRecoveryKey(text)).toBeNull();
  },
);
