/** What staff do at the counter. An operation that the app refuses throws `AppError`, as it would on screen. */
import { eq, isNull, sql } from 'drizzle-orm';
import { SAMPLE_LINE, seedAppraisal, seedCustomer, seedPurchase } from '../../dev/sampleData/builders';
import { getPurchase, writeVoid } from '../../src/db/purchases';
import { assertParent } from '../../src/db/installation';
import {
  appraisals,
  customers,
  disposals,
  itemLines,
  ledgerEntries,
  transactions,
} from '../../src/db/schema';
import {
  changeAppraisalStatus,
  deleteAppraisal,
  issueQuote,
  updateAppraisal,
} from '../../src/features/appraisals/repository/appraisalRepository';
import { addLine, removeLine, updateLine } from '../../src/features/appraisals/repository/lineRepository';
import { deleteCustomer } from '../../src/features/customers/repository/customerDeletionRepository';
import { updateCustomer } from '../../src/features/customers/repository/customerRepository';
import { mergeCustomer } from '../../src/features/customers/repository/duplicateRepository';
import { addCorrection } from '../../src/features/ledger/repository/correctionRepository';
import { recordDisposal, voidDisposal } from '../../src/features/ledger/repository/disposalRepository';
import { getSellerFields } from '../../src/features/ledger/rules/disposalRules';
import { completePurchase } from '../../src/features/purchase/repository/completionRepository';
import {
  getUnfinishedPurchase,
  recordConsent,
  startTransaction,
} from '../../src/features/purchase/repository/transactionRepository';
import { toLineContent } from '../../src/features/purchase/rules/completionChecks';
import { buildConsentText } from '../../src/features/purchase/rules/consentText';
import { updateShop } from '../../src/features/settings/repository/shopRepository';
import type { WriteContext } from '../../src/db/database';
import type { Purchase } from '../../src/types/purchase';
import { AppError } from '../../src/utils/AppError';
import type { Random } from './random';

/** Choosing among the newest few records makes the devices edit the same ones. */
const CANDIDATE_COUNT = 3;

/** Returns the purchase that it completed, if any. */
type Operation = (context: WriteContext, random: Random) => Promise<Purchase | void>;

async function selectRecord(
  { db }: WriteContext,
  random: Random,
  table,
  condition = isNull(table.deletedAt),
): Promise<any> {
  const rows = await db
    .select()
    .from(table)
    .where(condition)
    .orderBy(sql`rowid DESC`)
    .limit(CANDIDATE_COUNT);
  if (rows.length === 0) throw new AppError('No record matches the condition', 'errors.recordNotFound');
  return random.selectElement(rows);
}

const selectAppraisal = (context, random) =>
  selectRecord(context, random, appraisals, sql`deleted_at IS NULL AND NOT has_purchase`);

const selectLedgerEntry = (context, random) => selectRecord(context, random, ledgerEntries, sql`TRUE`);

export const OPERATIONS: Record<string, Operation> = {
  async createCustomer(context, random) {
    await seedCustomer(context, { name: `Nguyễn 𠮷田 ${random.getInteger(1000)}` });
  },
  async editCustomer(context, random) {
    const field = random.selectElement(['name', 'address', 'staffNote']);
    await updateCustomer(context, (await selectRecord(context, random, customers)).id, {
      [field]: `${random.getInteger(1000)}`,
    });
  },
  async deleteCustomer(context, random) {
    await deleteCustomer(context, (await selectRecord(context, random, customers)).id);
  },
  async mergeCustomer(context, random) {
    const duplicate = await selectRecord(context, random, customers);
    const existing = await selectRecord(context, random, customers);
    await mergeCustomer(context, duplicate.id, existing.id, 'ja');
  },
  async createAppraisal(context, random) {
    const customerId = (await selectRecord(context, random, customers)).id;
    await seedAppraisal(context, { customerId, lines: [{}, { unitPrice: random.getInteger(9000) }] });
  },
  async editAppraisal(context, random) {
    await updateAppraisal(context, (await selectAppraisal(context, random)).id, {
      note: `${random.getInteger(1000)}`,
    });
  },
  async declineAppraisal(context, random) {
    const { id, status } = await selectAppraisal(context, random);
    await changeAppraisalStatus(context, id, status === 'declined' ? 'draft' : 'declined');
  },
  async deleteAppraisal(context, random) {
    await deleteAppraisal(context, (await selectAppraisal(context, random)).id);
  },
  async addLine(context, random) {
    await addLine(context, (await selectAppraisal(context, random)).id, SAMPLE_LINE);
  },
  async editLine(context, random) {
    const { id, appraisalId } = await selectRecord(context, random, itemLines);
    await updateLine(context, appraisalId, id, {
      [random.selectElement(['quantity', 'unitPrice'])]: 1 + random.getInteger(90),
    });
  },
  async removeLine(context, random) {
    const { id, appraisalId } = await selectRecord(context, random, itemLines);
    await removeLine(context, appraisalId, id);
  },
  async takeConsent(context, random) {
    const { id } = await selectAppraisal(context, random);
    await issueQuote(context, id);
    const verifiedAt = context.now.toISOString();
    await startTransaction(context, id, {
      method: 'in_person_document',
      docType: 'my_number',
      docNumberLast4: null,
      verifiedBy: '佐藤',
      verifiedAt,
    });
    const { customer, activeLines } = await getUnfinishedPurchase(context.db, id);
    const consent = {
      customerId: customer.id,
      lines: activeLines.map(toLineContent),
      text: buildConsentText('ja', {}),
      invoiceNumber: null,
    };
    await recordConsent(context, id, consent, { skipReason: 'verbal' });
  },
  async completeConsentedPurchase(context, random) {
    const { appraisalId } = await selectRecord(
      context,
      random,
      transactions,
      eq(transactions.status, 'consented'),
    );
    return getPurchase(
      context.db,
      await completePurchase(context, appraisalId, { paymentMethod: 'cash', bankAccount: null }),
    );
  },
  async completeNewPurchase(context, random) {
    const customerId = (await selectRecord(context, random, customers)).id;
    return getPurchase(context.db, await seedPurchase(context, { customerId }));
  },
  async voidPurchase(context, random) {
    await assertParent(context.db);
    await writeVoid(
      context,
      (await selectRecord(context, random, transactions, eq(transactions.status, 'completed'))).id,
      'Wrong price',
    );
  },
  async recordDisposal(context, random) {
    const entry = await selectLedgerEntry(context, random);
    await recordDisposal(context, entry.id, {
      ...getSellerFields(entry),
      kind: random.selectElement(['sale', 'return'] as const),
      date: entry.date,
      quantity: `${1 + random.getInteger(3)}`,
    });
  },
  async voidDisposal(context, random) {
    await voidDisposal(
      context,
      (await selectRecord(context, random, disposals, eq(disposals.voided, false))).id,
    );
  },
  async addCorrection(context, random) {
    await addCorrection(
      context,
      (await selectLedgerEntry(context, random)).id,
      `Serial ${random.getInteger(1000)}`,
    );
  },
  async editShop(context, random) {
    await updateShop(context, { name: `Shop ${random.getInteger(1000)}` });
  },
};
