import { z } from 'zod';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../constants/languages';
import type { Shop } from '../../../types/records';
import { cleanText } from '../../../utils/cleanText';
import { longTextSchema } from '../../../utils/fieldSchemas';

type AdditionalTerms = Shop['additionalTerms'];
type TermsFormValues = Record<Language, string>;

export function listLanguagesWithTerms(terms: AdditionalTerms): Language[] {
  return LANGUAGES.filter((language) => cleanText(terms[language] ?? '') !== '');
}

export function formatLanguageNames(languages: Language[]): string {
  return languages.map((language) => LANGUAGE_NAMES[language]).join(' / ');
}

export function toTermsFormValues(terms: AdditionalTerms): TermsFormValues {
  return { ja: '', en: '', 'zh-Hans': '', vi: '', ...terms };
}

/** The output omits the languages whose text is empty. */
export const additionalTermsSchema = z
  .record(z.enum(LANGUAGES), longTextSchema)
  .transform((terms): AdditionalTerms =>
    Object.fromEntries(listLanguagesWithTerms(terms).map((language) => [language, terms[language]])),
  );
