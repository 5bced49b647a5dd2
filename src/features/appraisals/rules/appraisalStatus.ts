import type { AppraisalStatus } from '../../../constants/enums';
import { MAX_TOTAL_YEN } from '../../../constants/limits';
import { AppError } from '../../../utils/AppError';

const TRANSITIONS: Record<AppraisalStatus, AppraisalStatus[]> = {
  draft: ['quoted', 'declined'],
  quoted: ['quoted', 'declined', 'converted'],
  declined: ['draft'],
  converted: ['quoted'],
};

interface AppraisalState {
  status: AppraisalStatus;
  hasPurchase: boolean;
}

export function isEditable({ status, hasPurchase }: AppraisalState): boolean {
  return !hasPurchase && (status === 'draft' || status === 'quoted');
}

export function assertEditable(appraisal: AppraisalState): void {
  if (!isEditable(appraisal)) {
    throw new AppError(
      `Cannot edit an appraisal with status ${appraisal.status} or a purchase`,
      'errors.appraisalLocked',
    );
  }
}

export function assertTransition({ status, hasPurchase }: AppraisalState, nextStatus: AppraisalStatus): void {
  if (hasPurchase || !TRANSITIONS[status].includes(nextStatus)) {
    throw new AppError(
      `Cannot change status ${status} to ${nextStatus} (hasPurchase=${hasPurchase})`,
      'errors.statusChanged',
    );
  }
}

export function assertTotalWithinCap(total: number): void {
  if (total > MAX_TOTAL_YEN)
    throw new AppError(`total ${total} exceeds ${MAX_TOTAL_YEN}`, 'errors.totalTooLarge');
}

/** A quote and a purchase need at least one line, and the ledger needs each line's name. */
export function assertPurchasable(lines: readonly { name: string }[]): void {
  if (lines.length === 0) throw new AppError('The appraisal has no active lines', 'errors.noLines');
  if (lines.some((line) => line.name === ''))
    throw new AppError('A line has an empty name', 'errors.unnamedLine');
}

export function isQuoteExpired(quoteValidUntil: string | null, today: string): boolean {
  return quoteValidUntil !== null && quoteValidUntil < today;
}
