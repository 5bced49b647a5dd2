/** What staff do at the counter. An operation that the app refuses throws `AppError`, as it would on screen. */
import { eq } from 'drizzle-orm';
import { SAMPLE_LINE, seedAppraisal, seedCustomer } from '../../dev/sampleData/builders';
import { customers, disposals, itemLines } from '../../src/db/schema';
import {
  changeAppraisalStatus,
  deleteAppraisal,
  getAppraisalDetail,
  updateAppraisal,
} from '../../src/features/appraisals/repository/appraisalRepository';
import { addLine, removeLine, updateLine } from '../../src/features/appraisals/repository/lineRepository';
import { deleteCustomer } from '../../src/features/customers/repository/customerDeletionRepository';
import { updateCustomer } from '../../src/features/customers/repository/customerRepository';
import { mergeCustomer } from '../../src/features/customers/repository/duplicateRepository';
import { addCorrection } from '../../src/features/ledger/repository/correctionRepository';
import { recordDisposal, voidDisposal } from '../../src/features/ledger/repository/disposalRepository';
import { getSellerFields } from '../../src/features/ledger/rules/disposalRules';
import { toLineContent } from '../../src/features/purchase/rules/completionChecks';
import { updateShop } from '../../src/features/settings/repository/shopRepository';
import type { WriteContext } from '../../src/db/database';
import type { ItemLine } from '../../src/types/records';
import { PURCHASE_OPERATIONS } from './purchaseOperations';
import { selectAppraisal, selectLedgerEntry, selectRecord } from './selectRecord';
import type { Operation } from './types';

async function findNextLineId({ db }: WriteContext, { id, appraisalId }: ItemLine) {
  const { lines } = await getAppraisalDetail(db, appraisalId);
  return lines[lines.findIndex((line) => line.id === id) + 1]?.id ?? null;
}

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
  async toggleWithdrawal(context, random) {
    const { id, appraisalId, withdrawn } = await selectRecord(context, random, itemLines);
    await updateLine(context, appraisalId, id, { withdrawn: !withdrawn });
  },
  async duplicateLine(context, random) {
    const line = await selectRecord(context, random, itemLines);
    const fields = { ...toLineContent(line), serialNumber: '', photoUris: [], withdrawn: false };
    await addLine(context, line.appraisalId, fields, await findNextLineId(context, line));
  },
  async undoLineRemoval(context, random) {
    const line = await selectRecord(context, random, itemLines);
    const { appraisalId, photoUris, withdrawn } = line;
    const nextLineId = await findNextLineId(context, line);
    await removeLine(context, appraisalId, line.id);
    await addLine(context, appraisalId, { ...toLineContent(line), photoUris, withdrawn }, nextLineId);
  },
  ...PURCHASE_OPERATIONS,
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
