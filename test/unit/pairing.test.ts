import { formatCountdown } from '../../src/features/devices/rules/formatPairing';
import { buildPairingLink, parsePairingLink } from '../../src/features/devices/rules/pairingLink';

test('a pairing link keeps its address and the leading zeros of its code', () => {
  const link = { address: 'https://shop.example/mekiki?a=1&b=2', code: '001234' };

  expect(parsePairingLink(buildPairingLink(link))).toEqual(link);
});

test.each([
  'https://example.com/pair?address=shop.local&code=123456',
  'mekiki://pair?address=shop.local&code=12345',
  'mekiki://pair?address=%E0%A4%A&code=123456',
  'mekiki://pair?address=&code=123456',
])('%s is not a pairing link', (text) => {
  expect(parsePairingLink(text)).toBeNull();
});

test.each([
  [600_000, '10:00'],
  [65_000, '1:05'],
  [1, '0:01'],
])('%i ms remaining is shown as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
