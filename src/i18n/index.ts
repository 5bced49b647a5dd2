// Some Hermes builds lack Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '../constants/languages';
import { getMessages } from './resources';

const RESOURCES = Object.fromEntries(
  LANGUAGES.map((language) => [language, { translation: getMessages(language) }]),
);

/** Creates an independent instance, so that a seller's language never changes the staff's. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React renders strings as text, and document templates escape every value themselves.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const sharedInstance = createI18n('en');

/** Translates outside React, as for documents and exports. */
export function getTranslator(language: Language): TFunction {
  return sharedInstance.getFixedT(language);
}

/** Returns the first supported language among BCP 47 `locales`, or English. */
export function matchLanguage(locales: string[]): Language {
  const getBaseCode = (locale: string): string | undefined => locale.split('-')[0];
  const matches = locales.map((locale) =>
    LANGUAGES.find((language) => getBaseCode(language) === getBaseCode(locale)),
  );
  return matches.find(Boolean) ?? 'en';
}
