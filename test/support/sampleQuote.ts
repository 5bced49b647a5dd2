import { SAMPLE_LINE, SAMPLE_SHOP } from '../../dev/sampleData/builders';
import type { QuoteContent } from '../../src/features/appraisals/rules/quoteDocument';

export function createSampleQuote(overrides: Partial<QuoteContent> = {}): QuoteContent {
  return {
    appraisal: { number: 'A-20270110-001-K7Q', createdAt: '2027-01-10T05:30:00.000Z' },
    validUntil: '2027-01-17',
    shop: SAMPLE_SHOP,
    customer: { name: '山田 花子', inputLang: 'ja' },
    activeLines: [SAMPLE_LINE],
    ...overrides,
  };
}

const FEATURES = [
  '黒文字盤、箱・保証書付き',
  '',
  'Stainless steel, light scratches on the clasp, two spare links, serviced in 2024 with receipt',
  '標準ズーム付き、底面に擦れ。液晶に薄い傷があるが表示に影響なし。\n充電器、ストラップ、予備バッテリー2個付属。',
];

/** Lines of varied heights. Line n is named `Item-n-start` and has the serial number `SN-n-end`. */
export function createSampleLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_value, index) => ({
    ...SAMPLE_LINE,
    name: `腕時計 Item-${index + 1}-start`,
    features: FEATURES[index % FEATURES.length]!,
    serialNumber: `SN-${index + 1}-end`,
    quantity: (index % 3) + 1,
    unitPrice: 2500 + index * 31_000,
  }));
}
