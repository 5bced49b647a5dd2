import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import type { ConsentText } from '../../../types/purchase';
import type { Shop } from '../../../types/records';

const CLAUSES = ['ownership', 'age', 'price', 'transfer', 'personalData'] as const;

export function buildConsentText(language: Language, additionalTerms: Shop['additionalTerms']): ConsentText {
  const t = getTranslator(language);
  return {
    clauses: CLAUSES.map((clause) => t(`consentClauses.${clause}`)),
    additionalTerms: additionalTerms[language] ?? '',
  };
}
