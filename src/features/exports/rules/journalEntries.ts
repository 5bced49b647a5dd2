/** Journal entries, independent of a product's columns. Their text is Japanese in every document language. */
import type { Category, PaymentMethod } from '../../../constants/enums';
import type { CustomerSnapshot, LineContent } from '../../../types/purchase';
import { calculateTaxSplit } from '../../../utils/consumptionTax';
import { countItems } from '../../../utils/totals';
import { isFormula } from './csv';
import type { JournalAccounts } from './journalAccounts';

const DEALER_EXCEPTION_LABEL = '古物商特例';

export interface JournalTransaction {
  number: string;
  completedDate: string;
  paymentMethod: PaymentMethod;
  customer: Pick<CustomerSnapshot, 'name' | 'kana' | 'invoiceNumber'>;
  lines: LineContent[];
}

export interface JournalEntry {
  transactionNumber: string;
  /** `YYYY/MM/DD`. */
  date: string;
  debitAccount: string;
  creditAccount: string;
  isTaxable: boolean;
  /** Includes `taxAmount`. */
  amount: number;
  taxAmount: number;
  description: string;
}

export interface DescriptionLimits {
  /** In code points. */
  maxDescriptionLength: number;
  isEncodable: (text: string) => boolean;
}

interface JournalOptions extends DescriptionLimits {
  accounts: JournalAccounts;
  getCategoryName: (category: Category) => string;
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function findEncodableText(candidates: (string | null)[], options: JournalOptions): string | undefined {
  for (const candidate of candidates) {
    const text = collapseWhitespace(candidate ?? '');
    if (text !== '' && options.isEncodable(text)) return text;
  }
  return undefined;
}

function describeGoods([firstLine, ...otherLines]: LineContent[], options: JournalOptions): string {
  if (!firstLine) return '';
  const name = findEncodableText([firstLine.name], options) ?? options.getCategoryName(firstLine.category);
  return otherLines.length > 0 ? `${name} 他${countItems(otherLines)}点` : name;
}

function truncateDescription(text: string, maxLength: number): string {
  // `encodeRows` prefixes a formula with an apostrophe, which counts towards `maxLength`.
  const length = isFormula(text) ? maxLength - 1 : maxLength;
  return Array.from(text).slice(0, length).join('').trimEnd();
}

/** Returns one entry per tax category whose amount is above zero, the taxable one first. */
export function buildJournalEntries(
  { number, completedDate, paymentMethod, customer, lines }: JournalTransaction,
  options: JournalOptions,
): JournalEntry[] {
  const { taxableTotal, taxAmount, exemptTotal } = calculateTaxSplit(lines);
  const seller = findEncodableText([customer.name, customer.kana], options) ?? number;
  return [
    { isTaxable: true, amount: taxableTotal, taxAmount },
    { isTaxable: false, amount: exemptTotal, taxAmount: 0 },
  ]
    .filter(({ amount }) => amount > 0)
    .map((taxCategory) => {
      const categoryLines = lines.filter((line) => line.taxExempt !== taxCategory.isTaxable);
      const parts = [seller, describeGoods(categoryLines, options)];
      if (taxCategory.isTaxable && !customer.invoiceNumber) parts.unshift(DEALER_EXCEPTION_LABEL);
      return {
        isTaxable: taxCategory.isTaxable,
        amount: taxCategory.amount,
        taxAmount: taxCategory.taxAmount,
        transactionNumber: number,
        date: completedDate.replaceAll('-', '/'),
        debitAccount: options.accounts.purchases,
        creditAccount: options.accounts[paymentMethod],
        description: truncateDescription(parts.join(' '), options.maxDescriptionLength),
      };
    });
}
