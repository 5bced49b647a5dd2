import { useTranslation } from 'react-i18next';
import type { Language } from '../constants/languages';

/** Returns the language of the nearest `LanguageProvider`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
