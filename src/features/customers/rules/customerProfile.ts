import { z } from 'zod';
import { LANGUAGES, type Language } from '../../../constants/languages';
import type { Customer } from '../../../types/records';
import { longTextSchema, shortTextSchema, toIssueMessage } from '../../../utils/fieldSchemas';
import { normalizeInvoiceNumber } from '../../purchase/rules/invoiceDeclaration';
import {
  createCustomerSchema,
  toCustomerFormValues,
  type CustomerDetails,
  type CustomerFormValues,
} from './customerForm';

const staffFieldsSchema = z.object({
  inputLang: z.enum(LANGUAGES),
  bankAccount: shortTextSchema.transform((bankAccount) => bankAccount || null),
  invoiceNumber: shortTextSchema
    .refine(
      (text) => text === '' || normalizeInvoiceNumber(text) !== null,
      toIssueMessage('consent.invoice.numberInvalid'),
    )
    .transform(normalizeInvoiceNumber),
  staffNote: longTextSchema,
  hasStaffWarning: z.boolean(),
});

/** The seller's details and the fields that only staff edit. */
export type CustomerProfile = CustomerDetails & z.output<typeof staffFieldsSchema>;
export type CustomerProfileValues = CustomerFormValues & z.input<typeof staffFieldsSchema>;

export function createCustomerProfileSchema(
  today: string,
): z.ZodType<CustomerProfile, CustomerProfileValues> {
  return createCustomerSchema('name', today).and(staffFieldsSchema);
}

export function toCustomerProfileValues(
  customer: Customer | null,
  defaultLanguage: Language,
): CustomerProfileValues {
  return {
    ...toCustomerFormValues(customer),
    inputLang: customer?.inputLang ?? defaultLanguage,
    bankAccount: customer?.bankAccount ?? '',
    invoiceNumber: customer?.invoiceNumber ?? '',
    staffNote: customer?.staffNote ?? '',
    hasStaffWarning: customer?.hasStaffWarning ?? false,
  };
}

/** Returns the fields of `edited` whose values differ from `original`. */
export function getChangedFields(
  original: CustomerProfile,
  edited: CustomerProfile,
): Partial<CustomerProfile> {
  return Object.fromEntries(
    Object.entries(edited).filter(([field, value]) => value !== original[field as keyof CustomerProfile]),
  );
}
