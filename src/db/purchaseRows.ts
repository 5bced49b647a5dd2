import type { Purchase } from '../types/purchase';
import type { LedgerEntry, Transaction } from '../types/records';
import { toJapanDate } from '../utils/japanTime';
import { buildSearchText, normalizeSearchText } from '../utils/searchText';
import { calculateLineTotal, countItems } from '../utils/totals';

export function buildTransactionRow({ verification: _verification, ...purchase }: Purchase): Transaction {
  const { customer, lines } = purchase.snapshot;
  return {
    ...purchase,
    status: 'completed',
    voidReason: null,
    voidedAt: null,
    consent: null,
    completedDate: toJapanDate(purchase.completedAt),
    customerName: customer.name,
    itemCount: countItems(lines),
    searchText: buildSearchText([customer.name, customer.kana, purchase.number]),
  };
}

/** Returns one ledger entry per line of the snapshot. */
export function buildLedgerEntries(purchase: Purchase): LedgerEntry[] {
  const { name, kana, address, occupation, age } = purchase.snapshot.customer;
  const date = toJapanDate(purchase.completedAt);
  const sellerSearchText = buildSearchText([name, kana]);
  return purchase.snapshot.lines.map((line, lineIndex) => {
    const nameSearchText = normalizeSearchText(line.name);
    const serialSearchText = normalizeSearchText(line.serialNumber);
    return {
      id: line.ledgerEntryId,
      transactionId: purchase.id,
      transactionNumber: purchase.number,
      itemLineId: line.itemLineId,
      lineIndex,
      date,
      completedAt: purchase.completedAt,
      category: line.category,
      name: line.name,
      features: line.features,
      serialNumber: line.serialNumber,
      quantity: line.quantity,
      price: calculateLineTotal(line),
      counterpartySnapshot: { name, address, occupation, age },
      verificationMethod: purchase.verification.method,
      docType: purchase.verification.docType,
      voided: false,
      disposedQuantity: 0,
      nameSearchText,
      serialSearchText: serialSearchText || null,
      searchText: `${nameSearchText} ${serialSearchText} ${sellerSearchText}`,
    };
  });
}
