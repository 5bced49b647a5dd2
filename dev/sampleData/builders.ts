/** Creates sample records through the app's own repositories, for the demo shop and for tests. */
import type { PaymentMethod } from '../../src/constants/enums';
import type { WriteContext } from '../../src/db/database';
import { writeVoid } from '../../src/db/purchases';
import {
  createAppraisal,
  issueQuote,
  type AppraisalChanges,
} from '../../src/features/appraisals/repository/appraisalRepository';
import { addLine, type LineFields } from '../../src/features/appraisals/repository/lineRepository';
import {
  createCustomer,
  type CustomerChanges,
} from '../../src/features/customers/repository/customerRepository';
import { createShop } from '../../src/features/onboarding/repository/onboardingRepository';
import { completePurchase } from '../../src/features/purchase/repository/completionRepository';
import {
  getUnfinishedPurchase,
  recordConsent,
  startTransaction,
} from '../../src/features/purchase/repository/transactionRepository';
import { toLineContent } from '../../src/features/purchase/rules/completionChecks';
import { buildConsentText } from '../../src/features/purchase/rules/consentText';
import { updateShop } from '../../src/features/settings/repository/shopRepository';
import type { ShopProfile } from '../../src/features/settings/rules/shopProfile';
import type { VerificationFields } from '../../src/types/purchase';

export const SAMPLE_SHOP: ShopProfile = {
  name: 'さくら買取 中野店',
  licenseAuthority: '東京都公安委員会',
  licenseNo: '第301234567890号',
  address: '東京都中野区中野0-1-2\nさくらビル1階',
  phone: '+81355550100',
  docLang: 'ja',
};

export const SAMPLE_CUSTOMER = {
  name: '山田 花子',
  kana: 'ヤマダ ハナコ',
  birthDate: '1985-04-12',
  occupation: 'company_employee',
  address: '東京都杉並区高円寺南0-4-5',
  phone: '+819000001234',
} satisfies CustomerChanges;

/** Three at ¥2,500, which totals ¥7,500. */
export const SAMPLE_LINE: LineFields = {
  category: 'clothing',
  name: 'シルクスカーフ',
  features: '90cm、紺、小さな引きつれ',
  serialNumber: '',
  condition: 'good',
  quantity: 3,
  unitPrice: 2500,
  taxExempt: false,
  withdrawn: false,
  photoUris: [],
};

export interface AppraisalOptions extends AppraisalChanges {
  lines?: Partial<LineFields>[];
  isQuoted?: boolean;
  replacesTransactionId?: string;
}

export interface PurchaseOptions extends AppraisalOptions {
  /** Overrides of the new customer who is created when there is no `customerId`. */
  customer?: CustomerChanges;
  verification?: Partial<VerificationFields>;
  /** Without it, the signature is skipped. */
  signaturePng?: string;
  paymentMethod?: PaymentMethod;
  /** Stored only for a purchase that requires it. */
  transactionPurpose?: string;
  voidReason?: string;
}

export async function seedShop(
  context: WriteContext,
  { pro = false, ...profile }: Partial<ShopProfile> & { pro?: boolean } = {},
): Promise<void> {
  await createShop(context, { ...SAMPLE_SHOP, ...profile });
  await updateShop(context, { pro });
}

export function seedCustomer(context: WriteContext, fields: CustomerChanges = {}): Promise<string> {
  return createCustomer(context, { ...SAMPLE_CUSTOMER, ...fields });
}

export async function seedAppraisal(
  context: WriteContext,
  { lines = [{}], isQuoted, ...fields }: AppraisalOptions = {},
): Promise<string> {
  const appraisalId = await createAppraisal(context, fields);
  for (const line of lines) await addLine(context, appraisalId, { ...SAMPLE_LINE, ...line });
  if (isQuoted) await issueQuote(context, appraisalId);
  return appraisalId;
}

/** Takes an appraisal as far as `status`, and returns the appraisal's id. */
export async function seedUnfinishedPurchase(
  context: WriteContext,
  status: 'consenting' | 'consented',
  options: PurchaseOptions = {},
): Promise<string> {
  const {
    customer,
    verification,
    signaturePng,
    paymentMethod: _method,
    transactionPurpose: _purpose,
    voidReason: _reason,
    ...appraisal
  } = options;
  const customerId = appraisal.customerId ?? (await seedCustomer(context, customer));
  const appraisalId = await seedAppraisal(context, { ...appraisal, customerId, isQuoted: true });
  await startTransaction(context, appraisalId, {
    method: 'in_person_document',
    docType: 'driver_license',
    docNumberLast4: '0412',
    verifiedBy: '佐藤',
    verifiedAt: context.now.toISOString(),
    ...verification,
  });
  if (status === 'consenting') return appraisalId;

  const unfinished = await getUnfinishedPurchase(context.db, appraisalId);
  const consent = {
    customerId,
    lines: unfinished.activeLines.map(toLineContent),
    text: buildConsentText(unfinished.transaction.docLang, unfinished.shop.additionalTerms),
    invoiceNumber: unfinished.customer.invoiceNumber,
  };
  await recordConsent(
    context,
    appraisalId,
    consent,
    signaturePng ? { signaturePng } : { skipReason: 'verbal' },
  );
  return appraisalId;
}

/** Completes a purchase at `context.now`, and returns the transaction's id. */
export async function seedPurchase(context: WriteContext, options: PurchaseOptions = {}): Promise<string> {
  const appraisalId = await seedUnfinishedPurchase(context, 'consented', options);
  const paymentMethod = options.paymentMethod ?? 'cash';
  const transactionId = await completePurchase(context, appraisalId, {
    paymentMethod,
    bankAccount: null,
    transactionPurpose: options.transactionPurpose ?? 'asset_sale',
  });
  if (options.voidReason) await writeVoid(context, transactionId, options.voidReason);
  return transactionId;
}
