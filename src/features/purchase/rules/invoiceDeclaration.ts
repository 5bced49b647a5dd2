import { z } from 'zod';
import { cleanText } from '../../../utils/cleanText';
import { toIssueMessage } from '../../../utils/fieldSchemas';

/** Whitespace, hyphens, dashes, the minus sign, and the long vowel mark that a Japanese keyboard types for "-". */
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212\u30fc]/g;
const INVOICE_NUMBER_PATTERN = /^T?(\d{13})$/;

/** Returns `T` and 13 digits, or null when `text` has another format. The `T` is optional in `text`. */
export function normalizeInvoiceNumber(text: string): string | null {
  const compactText = cleanText(text).normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  const digits = INVOICE_NUMBER_PATTERN.exec(compactText)?.[1];
  return digits ? `T${digits}` : null;
}

/** `invoiceNumber` is normalized. Its first digit checks the other 12, weighted 1, 2, 1… from the right. */
export function hasValidCheckDigit(invoiceNumber: string): boolean {
  const [checkDigit, ...digits] = Array.from(invoiceNumber.slice(1), Number);
  const weightedSum = digits.reverse().reduce((sum, digit, index) => sum + digit * (1 + (index % 2)), 0);
  return checkDigit === 9 - (weightedSum % 9);
}

/** Outputs a null `invoiceNumber` for a seller who is not a registered issuer. */
export const invoiceDeclarationSchema = z
  .object({ answer: z.enum(['no', 'yes']), invoiceNumber: z.string() })
  .superRefine(({ answer, invoiceNumber }, context) => {
    if (answer === 'no' || normalizeInvoiceNumber(invoiceNumber)) return;
    const message = toIssueMessage(
      cleanText(invoiceNumber) ? 'consent.invoice.numberInvalid' : 'consent.invoice.numberRequired',
    );
    context.addIssue({ code: 'custom', path: ['invoiceNumber'], message });
  })
  .transform(({ answer, invoiceNumber }) => ({
    invoiceNumber: answer === 'yes' ? normalizeInvoiceNumber(invoiceNumber) : null,
  }));

export type InvoiceDeclarationInput = z.input<typeof invoiceDeclarationSchema>;
export type InvoiceDeclaration = z.output<typeof invoiceDeclarationSchema>;
