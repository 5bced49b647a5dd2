import type { TFunction } from 'i18next';
import type { PaymentMethod } from '../../../constants/enums';
import type { LineContent } from '../../../types/purchase';
import { AppError } from '../../../utils/AppError';
import { cleanText } from '../../../utils/cleanText';
import { getDayStart, toJapanDate } from '../../../utils/japanTime';
import { calculateTotal } from '../../../utils/totals';
import { hasVerificationTime } from './identityDocument';

/** 犯罪収益移転防止法 applies above this amount, not at it. */
export const PRECIOUS_METALS_THRESHOLD_YEN = 2_000_000;
export const PURPOSE_PRESETS = ['unused_goods', 'asset_sale', 'inheritance', 'replacement'] as const;
const TIME_PATTERN = /^([01]?\d|2[0-3]):?([0-5]\d)$/;
const MINUTE_MS = 60_000;

/** Both fields are ignored unless `requiresPreciousMetalsRecord` holds. */
export interface PreciousMetalsInput {
  /** A key of `PURPOSE_PRESETS`, or free text. */
  transactionPurpose?: string;
  /** The Japan time as typed, for a check that was entered with a date only. */
  verificationTime?: string;
}

export function requiresPreciousMetalsRecord(
  lines: readonly LineContent[],
  paymentMethod: PaymentMethod,
): boolean {
  const total = calculateTotal(lines.filter((line) => line.category === 'watches_jewelry'));
  return paymentMethod === 'cash' && total > PRECIOUS_METALS_THRESHOLD_YEN;
}

/** Translates a preset key and returns free text unchanged. */
export function formatTransactionPurpose(purpose: string, t: TFunction): string {
  const preset = PURPOSE_PRESETS.find((key) => key === purpose);
  return preset ? t(`completion.preciousMetals.presets.${preset}`) : purpose;
}

/** Adds `timeText` to a date-only `verifiedAt`. Returns null when it is needed and is not `H:MM` or `HMM`. */
export function resolveVerificationInstant(verifiedAt: string, timeText: string): string | null {
  if (hasVerificationTime(verifiedAt)) return verifiedAt;
  const match = TIME_PATTERN.exec(timeText.normalize('NFKC').trim());
  if (!match) return null;
  const minuteCount = Number(match[1]) * 60 + Number(match[2]);
  return new Date(Date.parse(getDayStart(toJapanDate(verifiedAt))) + minuteCount * MINUTE_MS).toISOString();
}

/** Returns the purpose and the verification instant to store, or throws when a required one is missing. */
export function buildPreciousMetalsRecord(
  lines: readonly LineContent[],
  verifiedAt: string,
  input: PreciousMetalsInput & { paymentMethod: PaymentMethod },
): { transactionPurpose: string | null; verifiedAt: string } {
  if (!requiresPreciousMetalsRecord(lines, input.paymentMethod))
    return { transactionPurpose: null, verifiedAt };
  const transactionPurpose = cleanText(input.transactionPurpose ?? '');
  if (!transactionPurpose) {
    throw new AppError(
      `transactionPurpose is required above ${PRECIOUS_METALS_THRESHOLD_YEN} yen of watches_jewelry in cash`,
      'completion.preciousMetals.purposeRequired',
    );
  }
  const instant = resolveVerificationInstant(verifiedAt, input.verificationTime ?? '');
  if (!instant) {
    throw new AppError(
      `verifiedAt ${verifiedAt} is date-only and verificationTime "${input.verificationTime}" is not a time`,
      'completion.preciousMetals.timeRequired',
    );
  }
  return { transactionPurpose, verifiedAt: instant };
}
