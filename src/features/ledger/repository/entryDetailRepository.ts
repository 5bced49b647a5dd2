import type { Executor } from '../../../db/database';
import { getPurchase } from '../../../db/purchases';
import type { PurchaseVoid } from '../../../types/purchase';
import type { Disposal, LedgerCorrection } from '../../../types/records';
import { listCorrections } from './correctionRepository';
import { listDisposals } from './disposalRepository';
import { getLedgerEntry, type LedgerListItem } from './ledgerRepository';

interface LedgerEntryDetail {
  entry: LedgerListItem;
  photoHashes: string[];
  purchaseVoid: PurchaseVoid | null;
  disposals: Disposal[];
  corrections: LedgerCorrection[];
}

export async function getLedgerEntryDetail(db: Executor, ledgerEntryId: string): Promise<LedgerEntryDetail> {
  const entry = await getLedgerEntry(db, ledgerEntryId);
  const [purchase, disposals, corrections] = await Promise.all([
    getPurchase(db, entry.transactionId),
    listDisposals(db, [ledgerEntryId]),
    listCorrections(db, [ledgerEntryId]),
  ]);
  const photoHashes = purchase.snapshot.lines[entry.lineIndex]?.photoUris ?? [];
  return { entry, photoHashes, purchaseVoid: purchase.void, disposals, corrections };
}
