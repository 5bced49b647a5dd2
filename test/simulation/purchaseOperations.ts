import { eq } from 'drizzle-orm';
import { seedPurchase } from '../../dev/sampleData/builders';
import { getPurchase } from '../../src/db/purchases';
import { customers, transactions } from '../../src/db/schema';
import { issueQuote } from '../../src/features/appraisals/repository/appraisalRepository';
import { completePurchase } from '../../src/features/purchase/repository/completionRepository';
import {
  getUnfinishedPurchase,
  recordConsent,
  startTransaction,
} from '../../src/features/purchase/repository/transactionRepository';
import { toLineContent } from '../../src/features/purchase/rules/completionChecks';
import { buildConsentText } from '../../src/features/purchase/rules/consentText';
import { reissuePurchase } from '../../src/features/transactions/repository/reissueRepository';
import { voidTransaction } from '../../src/features/transactions/repository/voidRepository';
import type { WriteContext } from '../../src/db/database';
import type { Random } from './random';
import { selectAppraisal, selectRecord } from './selectRecord';
import type { Operation } from './types';

async function takeConsent(context: WriteContext, id: string) {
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
}

async function completeInCash(context: WriteContext, appraisalId: string) {
  return getPurchase(
    context.db,
    await completePurchase(context, appraisalId, { paymentMethod: 'cash', bankAccount: null }),
  );
}

async function voidPurchase(context: WriteContext, random: Random): Promise<string> {
  const { id } = await selectRecord(context, random, transactions, eq(transactions.status, 'completed'));
  await voidTransaction(context, id, 'Wrong price', { areGoodsReturned: random.getInteger(2) === 0 });
  return id;
}

async function reissueVoidedPurchase(context: WriteContext, random: Random): Promise<string> {
  const { id } = await selectRecord(context, random, transactions, eq(transactions.status, 'voided'));
  return (await reissuePurchase(context, id)).id;
}

export const PURCHASE_OPERATIONS: Record<string, Operation> = {
  async takeConsent(context, random) {
    await takeConsent(context, (await selectAppraisal(context, random)).id);
  },
  async completeConsentedPurchase(context, random) {
    const { appraisalId } = await selectRecord(
      context,
      random,
      transactions,
      eq(transactions.status, 'consented'),
    );
    return completeInCash(context, appraisalId);
  },
  async completeNewPurchase(context, random) {
    const customerId = (await selectRecord(context, random, customers)).id;
    return getPurchase(context.db, await seedPurchase(context, { customerId }));
  },
  async voidPurchase(context, random) {
    await voidPurchase(context, random);
  },
  async voidAndReissue(context, random) {
    await reissuePurchase(context, await voidPurchase(context, random));
  },
  async completeReissue(context, random) {
    const appraisalId = await reissueVoidedPurchase(context, random);
    await takeConsent(context, appraisalId);
    return completeInCash(context, appraisalId);
  },
};
