import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import { formatDate } from '../../../utils/formatDate';
import { toJapanDate } from '../../../utils/japanTime';
import type { Visit } from '../repository/visitRepository';

/** Returns the date and the document type, such as "Last visit Jan 5, 2027 · Passport". */
export function describeVisit({ completedAt, docType }: Visit, language: Language): string {
  const t = getTranslator(language);
  return t('customers.lastVisit', {
    date: formatDate(toJapanDate(completedAt), language),
    document: t(`terms.documentType.${docType}`),
  });
}
