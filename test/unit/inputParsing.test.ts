import * as fc from 'fast-check';
import { LANGUAGES } from '../../src/constants/languages';
import { cleanText } from '../../src/utils/cleanText';
import { formatYen } from '../../src/utils/formatYen';
import { parseInteger } from '../../src/utils/parseInteger';
import { normalizePhone } from '../../src/utils/phone';
import { normalizeSearchText } from '../../src/utils/searchText';

test.each(['12000', '１２，０００', '12,000', '12.000', '¥12,000', '￥１２０００', ' 12 000円 ', '12、000'])(
  'parseInteger reads %s as 12000',
  (text) => {
    expect(parseInteger(text)).toBe(12000);
  },
);

test.each(['', '1.5', '-1', '12abc', '1,2', '0.500', '1,000.000', '1e3', '9'.repeat(20)])(
  'parseInteger refuses "%s"',
  (text) => {
    expect(parseInteger(text)).toBeNull();
  },
);

test('parseInteger reads back every amount that formatYen writes', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), fc.constantFrom(...LANGUAGES), (amount, language) => {
      expect(parseInteger(formatYen(amount, language))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test.each([
  ['ja', '¥7,500'],
  ['en', '¥7,500'],
  ['zh-Hans', '7,500日元'],
  ['vi', '7.500 yên'],
] as const)('formatYen writes %s as %s', (language, expected) => {
  expect(formatYen(7500, language)).toBe(expected);
});

test.each([
  ['090-0000-1234', '+819000001234'],
  ['０９０－００００－１２３４', '+819000001234'],
  ['090ー0000ー1234', '+819000001234'],
  ['+84 91 234 5678', '+84912345678'],
  ['12', null],
  ['call 090-0000-1234', null],
])('normalizePhone turns %s into %s', (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each([
  ['やまだ', 'ヤマダ'],
  ['ﾔﾏﾀﾞ', 'ヤマダ'],
  ['山田花子', '山田　花子'],
  ['nguyen', 'Nguyễn'],
  ['dang', 'Đặng'],
])('the search term %s equals %s', (term, stored) => {
  expect(normalizeSearchText(term)).toBe(normalizeSearchText(stored));
});

test('cleanText removes control characters and keeps line breaks and supplementary kanji', () => {
  expect(cleanText(' 𠮷田\u0000\r\nビル\ud800 ')).toBe('𠮷田\nビル');
});
