import { getTranslator } from '../../../i18n';
import type { Disposal, LedgerCorrection, LedgerEntry } from '../../../types/records';
import { toJapanDate } from '../../../utils/japanTime';
import { memoize } from '../../../utils/memoize';
import { formatOccupation } from '../../../utils/occupation';
import { DISPOSAL_KIND_LABELS, FORM_TEXT, type FormColumn } from './ledgerForm';

export interface LedgerRecord {
  entry: LedgerEntry;
  /** Oldest first, voided ones included. */
  disposals: Disposal[];
  corrections: LedgerCorrection[];
}

export interface LedgerRow {
  /** A missing value is an empty cell. */
  values: Partial<Record<FormColumn['key'], string | number>>;
  isVoided: boolean;
  /** Each starts with its date. */
  corrections: string[];
}

function formatFormDate(date: string): string {
  return date.replace(/-/g, '/');
}

/**
 * Builds the rows of both the PDF and the CSV. An entry's first row holds its first disposal. Each further disposal
 * takes a continuation row without the acquisition's quantity and price, so that those columns can be summed.
 */
export function buildLedgerRows(records: readonly LedgerRecord[]): LedgerRow[] {
  const t = getTranslator('ja');
  // Memoized, because a translation costs more than the rest of a row.
  const getCategory = memoize((category: LedgerEntry['category']) => t(`terms.category.${category}`));
  const getMethod = memoize((method: LedgerEntry['verificationMethod']) =>
    t(`terms.verificationMethod.${method}`),
  );
  const getDocumentType = memoize((docType: LedgerEntry['docType']) => t(`terms.documentType.${docType}`));
  const getOccupation = memoize((occupation: string) => formatOccupation(occupation, t));
  const serialNumberLabel = t('terms.field.serialNumber');

  function getAcquisitionValues(entry: LedgerEntry): LedgerRow['values'] {
    const { name, address, occupation, age } = entry.counterpartySnapshot;
    const serialNumber = entry.serialNumber && `${serialNumberLabel} ${entry.serialNumber}`;
    return {
      transactionNumber: entry.transactionNumber,
      date: formatFormDate(entry.date),
      kind: FORM_TEXT.purchase,
      item: `${getCategory(entry.category)}\n${entry.name}`,
      features: [entry.features, serialNumber].filter(Boolean).join('\n'),
      quantity: entry.quantity,
      price: entry.price,
      verification: `${getMethod(entry.verificationMethod)}\n${getDocumentType(entry.docType)}`,
      address,
      name,
      occupation: getOccupation(occupation),
      age,
    };
  }

  function getDisposalValues({ date, kind, quantity, counterpartySnapshot }: Disposal): LedgerRow['values'] {
    return {
      disposalDate: formatFormDate(date),
      disposalKind: DISPOSAL_KIND_LABELS[kind],
      disposalQuantity: quantity,
      buyerAddress: counterpartySnapshot.address,
      buyerName: counterpartySnapshot.name,
      buyerOccupation: getOccupation(counterpartySnapshot.occupation),
      buyerAge: counterpartySnapshot.age || '',
    };
  }

  return records.flatMap(({ entry, disposals, corrections }) => {
    const [firstDisposal, ...otherDisposals] = disposals
      .filter(({ voided }) => !voided)
      .map(getDisposalValues);
    const firstRow: LedgerRow = {
      values: { ...getAcquisitionValues(entry), ...firstDisposal },
      isVoided: entry.voided,
      corrections: corrections.map(
        ({ createdAt, text }) => `${formatFormDate(toJapanDate(createdAt))} ${text}`,
      ),
    };
    const continuationRows = otherDisposals.map((values) => ({
      values: {
        transactionNumber: entry.transactionNumber,
        item: `${entry.name}${FORM_TEXT.continuation}`,
        ...values,
      },
      isVoided: entry.voided,
      corrections: [],
    }));
    return [firstRow, ...continuationRows];
  });
}
