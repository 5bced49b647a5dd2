import { MINIMUM_SELLER_AGE } from '../../../constants/limits';
import type { ConsentRecord, CustomerSnapshot, LineContent } from '../../../types/purchase';
import type { Customer } from '../../../types/records';
import { AppError } from '../../../utils/AppError';
import { calculateAge } from '../../../utils/birthDate';

const LEDGER_FIELDS = ['name', 'birthDate', 'address', 'occupation'] as const;
type LedgerField = (typeof LEDGER_FIELDS)[number];

export function findMissingFields(customer: Pick<Customer, LedgerField>): LedgerField[] {
  return LEDGER_FIELDS.filter((field) => !customer[field]);
}

export function isUnderAge(birthDate: string | null, onDate: string): boolean {
  return birthDate !== null && calculateAge(birthDate, onDate) < MINIMUM_SELLER_AGE;
}

/** Returns the customer's values for a purchase on `date`, or throws when the customer may not sell. */
export function buildCustomerSnapshot(customer: Customer, date: string): CustomerSnapshot {
  const { name, kana, birthDate, occupation, address, phone, inputLang, invoiceNumber, bankAccount } =
    customer;
  const missingFields = findMissingFields(customer);
  if (!birthDate || missingFields.length > 0) {
    throw new AppError(
      `Customer ${customer.id} lacks ${missingFields.join(', ')}`,
      'errors.customerIncomplete',
    );
  }
  if (isUnderAge(birthDate, date)) {
    throw new AppError(
      `Customer ${customer.id} is under ${MINIMUM_SELLER_AGE} on ${date}`,
      'errors.sellerUnderAge',
    );
  }
  const age = calculateAge(birthDate, date);
  return { name, kana, birthDate, age, occupation, address, phone, inputLang, invoiceNumber, bankAccount };
}

export function toLineContent(line: LineContent): LineContent {
  const { category, name, features, serialNumber, condition, quantity, unitPrice, taxExempt } = line;
  return { category, name, features, serialNumber, condition, quantity, unitPrice, taxExempt };
}

/** Other lines or another customer require consent again; filling in a customer's field does not. */
export function isConsentCurrent(
  consent: ConsentRecord | null,
  customerId: string,
  lines: LineContent[],
): consent is ConsentRecord {
  return (
    consent?.customerId === customerId &&
    JSON.stringify(consent.lines) === JSON.stringify(lines.map(toLineContent))
  );
}
