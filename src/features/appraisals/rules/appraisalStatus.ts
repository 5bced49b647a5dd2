import type { AppraisalStatus } from '../../../constants/enums';
import { MAX_TOTAL_YEN } from '../../../constants/limits';
import type { MessageKey } from '../../../i18n/resources';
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

export function assertActiveLineRemains(lines: readonly { withdrawn: boolean }[]): void {
  if (lines.length > 0 && lines.every((line) => line.withdrawn))
    throw new AppError(`All ${lines.length} lines would be withdrawn`, 'editor.lastActiveLine');
}

/** A quote and a purchase need at least one line, and the ledger needs each line's name. */
export function findLinesIssue(lines: readonly { name: string }[]): MessageKey | null {
  if (lines.length === 0) return 'errors.noLines';
  return lines.some((line) => line.name === '') ? 'errors.unnamedLine' : null;
}

export function assertPurchasable(lines: readonly { name: string }[]): void {
  const issueKey = findLinesIssue(lines);
  if (issueKey) throw new AppError(`lines is empty or has an empty name (${issueKey})`, issueKey);
}

export function isQuoteExpired(quoteValidUntil: string | null, today: string): boolean {
  return quoteValidUntil !== null && quoteValidUntil < today;
}
