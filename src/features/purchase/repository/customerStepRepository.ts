import { desc, eq, sql } from 'drizzle-orm';
import type { Executor, WriteContext } from '../../../db/database';
import { idVerifications, verificationDrafts } from '../../../db/schema';
import type { VerificationFields } from '../../../types/purchase';
import type { Customer } from '../../../types/records';
import { getAppraisal, updateAppraisal } from '../../appraisals/repository/appraisalRepository';
import {
  createCustomer,
  findCustomer,
  type CustomerChanges,
} from '../../customers/repository/customerRepository';
import {
  findLastVisit,
  listRecentSellers,
  type Seller,
  type Visit,
} from '../../customers/repository/visitRepository';

const RECENT_VERIFICATION_COUNT = 50;
const SUGGESTED_VERIFIER_COUNT = 4;
const SUGGESTED_SELLER_COUNT = 3;

export interface CustomerStep {
  customer: Customer | null;
  lastVisit: Visit | null;
  /** Empty once `customer` is set. */
  recentSellers: Seller[];
  /** The identity check entered so far. Null when it was entered for another customer. */
  draft: VerificationFields | null;
  /** The staff who last verified a seller, newest first. */
  recentVerifiers: string[];
}

async function listRecentVerifiers(db: Executor): Promise<string[]> {
  const rows = await db
    .select({ verifiedBy: idVerifications.verifiedBy })
    .from(idVerifications)
    .orderBy(desc(sql`rowid`))
    .limit(RECENT_VERIFICATION_COUNT);
  return [...new Set(rows.map((row) => row.verifiedBy))].slice(0, SUGGESTED_VERIFIER_COUNT);
}

export async function getCustomerStep(db: Executor, appraisalId: string): Promise<CustomerStep> {
  const { customerId } = await getAppraisal(db, appraisalId);
  const draft = await db
    .select()
    .from(verificationDrafts)
    .where(eq(verificationDrafts.appraisalId, appraisalId))
    .get();
  const customer = await findCustomer(db, customerId);
  return {
    customer,
    lastVisit: customer && (await findLastVisit(db, customer.id)),
    recentSellers: customer ? [] : await listRecentSellers(db, SUGGESTED_SELLER_COUNT),
    draft: draft?.customerId === customerId ? draft.fields : null,
    recentVerifiers: await listRecentVerifiers(db),
  };
}

export async function createAppraisalCustomer(
  context: WriteContext,
  appraisalId: string,
  fields: CustomerChanges & { name: string },
): Promise<void> {
  await updateAppraisal(context, appraisalId, { customerId: await createCustomer(context, fields) });
}

/** Does nothing once the appraisal is converted, because its transaction then holds the identity check. */
export async function saveVerificationDraft(
  { db }: WriteContext,
  draft: typeof verificationDrafts.$inferInsert,
): Promise<void> {
  if ((await getAppraisal(db, draft.appraisalId)).status === 'converted') return;
  await db
    .insert(verificationDrafts)
    .values(draft)
    .onConflictDoUpdate({ target: verificationDrafts.appraisalId, set: draft });
}
