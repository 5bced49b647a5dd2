import { parseServerAddress } from '../../src/features/sync/rules/serverAddress';

test.each([
  ['192.168.1.20', 'http://192.168.1.20:8000'],
  ['　１９２。１６８．１．２０：９０００／ ', 'http://192.168.1.20:9000'],
  ['HTTP://Shop-PC.local/', 'http://shop-pc.local:8000'],
  ['172.31.0.1:80', 'http://172.31.0.1:80'],
  ['[::1]', 'http://[::1]:8000'],
  ['shop.example.com', 'https://shop.example.com'],
  ['https://shop.example.com/mekiki/', 'https://shop.example.com/mekiki'],
])('%s is read as %s', (text, expectedAddress) => {
  expect(parseServerAddress(text)).toBe(expectedAddress);
});

test.each([
  ['', 'invalidAddress'],
  ['192.168.1', 'invalidAddress'],
  ['192.168.1.256', 'invalidAddress'],
  ['010.0.0.1', 'invalidAddress'],
  ['10.0.0.1:70000', 'invalidAddress'],
  ['ftp://10.0.0.1', 'invalidAddress'],
  ['http://10.0.0.1@example.com', 'invalidAddress'],
  ['http://172.32.0.1', 'insecureAddress'],
  ['http://10.0.0.1.example.com', 'insecureAddress'],
])('"%s" is refused with %s', (text, key) => {
  expect(() => parseServerAddress(text)).toThrow(
    expect.objectContaining({ messageKey: `syncErrors.${key}` }),
  );
});
