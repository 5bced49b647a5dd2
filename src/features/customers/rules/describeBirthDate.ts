import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import { formatEraYear } from '../../../utils/birthDate';
import { formatDate } from '../../../utils/formatDate';

/** Returns the date, its era year and the age, such as "Jul 15, 1950 · 昭和25年 · Age 76". */
export function describeBirthDate(birthDate: string, age: number, language: Language): string {
  const t = getTranslator(language);
  return [formatDate(birthDate, language), formatEraYear(birthDate), t('common.age', { age })]
    .filter(Boolean)
    .join(' · ');
}
