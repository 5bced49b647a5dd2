import type { Language } from '../../../constants/languages';
import { getTranslator } from '../../../i18n';
import type { ConsentRecord, ConsentText, LineContent } from '../../../types/purchase';
import type { Shop, Transaction } from '../../../types/records';
import { toLineContent } from './completionChecks';

interface ConsentSource {
  activeLines: LineContent[];
  shop: Pick<Shop, 'additionalTerms'>;
  transaction: Pick<Transaction, 'customerId' | 'docLang'>;
}

const CLAUSES = ['ownership', 'age', 'price', 'transfer', 'personalData'] as const;

export function buildConsentText(language: Language, additionalTerms: Shop['additionalTerms']): ConsentText {
  const t = getTranslator(language);
  return {
    clauses: CLAUSES.map((clause) => t(`consentClauses.${clause}`)),
    additionalTerms: additionalTerms[language] ?? '',
  };
}

/** Returns what the seller sees and agrees to, apart from their invoice declaration. */
export function buildConsentContent({
  activeLines,
  shop,
  transaction,
}: ConsentSource): Omit<ConsentRecord, 'invoiceNumber'> {
  return {
    customerId: transaction.customerId,
    lines: activeLines.map(toLineContent),
    text: buildConsentText(transaction.docLang, shop.additionalTerms),
  };
}
