import type { Browser } from '@playwright/test';
import { SAMPLE_CUSTOMER, SAMPLE_LINE, SAMPLE_SHOP } from '../../dev/sampleData/builders';
import type { Language } from '../../src/constants/languages';
import { buildConsentText } from '../../src/features/purchase/rules/consentText';
import type { LineContent, StoredPurchase } from '../../src/types/purchase';
import { calculateTotal } from '../../src/utils/totals';
import { SAMPLE_STROKES } from './signature';

const COMPLETED_AT = '2027-01-10T05:30:00.000Z';
export const SAMPLE_VOID = { voidReason: '金額の入力誤り', voidedAt: '2027-01-11T01:00:00.000Z' };

interface SampleOptions extends Partial<StoredPurchase> {
  lines?: LineContent[];
  invoiceNumber?: string | null;
}

export function createSamplePurchase(
  docLang: Language,
  { lines = [SAMPLE_LINE], invoiceNumber = null, ...overrides }: SampleOptions = {},
): StoredPurchase {
  return {
    id: 'transaction',
    number: 'T-20270110-001-K7Q',
    appraisalId: 'appraisal',
    customerId: 'customer',
    docLang,
    paymentMethod: 'cash',
    total: calculateTotal(lines),
    signaturePng: null,
    signatureSkipped: !overrides.signaturePng,
    signatureSkipReason: overrides.signaturePng ? null : 'verbal',
    consentedAt: COMPLETED_AT,
    completedAt: COMPLETED_AT,
    transactionPurpose: null,
    replacesTransactionId: null,
    verification: {
      id: 'verification',
      method: 'in_person_document',
      docType: 'driver_license',
      docNumberLast4: '0412',
      verifiedBy: '佐藤',
      verifiedAt: COMPLETED_AT,
    },
    snapshot: {
      appraisalNumber: 'A-20270110-001-K7Q',
      shop: SAMPLE_SHOP,
      customer: { ...SAMPLE_CUSTOMER, age: 41, inputLang: 'ja', invoiceNumber, bankAccount: null },
      lines: lines.map((line, index) => ({
        ...line,
        itemLineId: `line-${index}`,
        ledgerEntryId: `entry-${index}`,
        photoUris: [],
      })),
      consent: buildConsentText(docLang, {}),
    },
    void: null,
    ...overrides,
  };
}

/** Returns `SAMPLE_STROKES` as a base64 PNG. */
export async function renderSampleSignature(browser: Browser) {
  const page = await browser.newPage({ viewport: { width: 320, height: 170 } });
  const strokes = SAMPLE_STROKES.map(
    (stroke) => `<polyline points="${stroke.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`,
  );
  await page.setContent(
    `<svg fill="none" stroke="black" stroke-width="3" stroke-linecap="round">${strokes.join('')}</svg>`,
  );
  const png = await page.screenshot();
  await page.close();
  return png.toString('base64');
}
