import { LANGUAGES } from '../../src/constants/languages';
import { createI18n, matchLanguage } from '../../src/i18n';
import { getMessages } from '../../src/i18n/resources';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(language) {
  const messages = flattenMessages(getMessages(language)).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    messages.map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

test.each(LANGUAGES)('%s has the keys and placeholders of English', (language) => {
  expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
});

test('a missing translation falls back to English', () => {
  const i18n = createI18n('vi');
  i18n.addResource('en', 'translation', 'untranslated', 'English text');

  expect(i18n.t('untranslated')).toBe('English text');
});

test.each([
  [['zh-Hant-TW'], 'zh-Hans'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['ko-KR'], 'en'],
])('the locales %j select %s', (locales, expected) => {
  expect(matchLanguage(locales)).toBe(expected);
});

test('plurals are right without a native Intl.PluralRules', () => {
  delete Intl.PluralRules;
  jest.isolateModules(() => {
    const { getTranslator } = jest.requireActual('../../src/i18n');
    const formatCounts = (language) =>
      [1, 2].map((count) => getTranslator(language)('common.itemCount', { count }));

    expect(LANGUAGES.flatMap(formatCounts)).toEqual([
      '1点',
      '2点',
      '1 item',
      '2 items',
      '1件',
      '2件',
      '1 món',
      '2 món',
    ]);
  });
});
