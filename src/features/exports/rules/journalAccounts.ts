import { z } from 'zod';
import { cleanText } from '../../../utils/cleanText';
import { toIssueMessage } from '../../../utils/fieldSchemas';
import { isCp932Encodable } from './cp932';

const MAX_ACCOUNT_NAME_LENGTH = 30;

const accountNameSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, toIssueMessage('exports.accounts.required'))
  .max(MAX_ACCOUNT_NAME_LENGTH, toIssueMessage('exports.accounts.tooLong'))
  .refine(isCp932Encodable, toIssueMessage('exports.accounts.unsupportedCharacter'));

/** The debit account, and the credit account of each payment method. */
export const journalAccountsSchema = z.object({
  purchases: accountNameSchema,
  cash: accountNameSchema,
  transfer: accountNameSchema,
});

export type JournalAccounts = z.infer<typeof journalAccountsSchema>;

export const DEFAULT_JOURNAL_ACCOUNTS: JournalAccounts = {
  purchases: '仕入高',
  cash: '現金',
  transfer: '普通預金',
};
