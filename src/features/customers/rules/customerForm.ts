import { z } from 'zod';
import type { Customer } from '../../../types/records';
import {
  parseBirthDate,
  splitBirthDate,
  validateBirthDate,
  type BirthDateFields,
} from '../../../utils/birthDate';
import {
  longTextSchema,
  optionalPhoneSchema,
  shortTextSchema,
  toIssueMessage,
} from '../../../utils/fieldSchemas';
import { formatPhone } from '../../../utils/phone';
import type { MessageKey } from '../../../i18n/resources';

export type CustomerDetails = Pick<
  Customer,
  'name' | 'kana' | 'birthDate' | 'address' | 'occupation' | 'phone'
>;

export interface CustomerFormValues {
  name: string;
  kana: string;
  birthDate: BirthDateFields;
  address: string;
  occupation: string;
  phone: string;
}

/** `name` saves a customer with a name alone. `ledger` also requires the fields that the ledger records. */
export type RequiredFields = 'name' | 'ledger';

function findBirthDateIssue(fields: BirthDateFields, isRequired: boolean, today: string): MessageKey | null {
  if (Object.values(fields).join('').trim() === '')
    return isRequired ? 'customerForm.required.birthDate' : null;
  const result = validateBirthDate(fields);
  if ('problem' in result) return `customerForm.birthDate.${result.problem}`;
  return result.date > today ? 'customerForm.birthDate.future' : null;
}

export function createCustomerSchema(
  required: RequiredFields,
  today: string,
): z.ZodType<CustomerDetails, CustomerFormValues> {
  const minimumLength = required === 'ledger' ? 1 : 0;
  return z.object({
    name: shortTextSchema.min(1, toIssueMessage('customerForm.required.name')),
    kana: shortTextSchema.transform((kana) => kana || null),
    birthDate: z
      .object({ year: z.string(), month: z.string(), day: z.string() })
      .superRefine((fields, context) => {
        const message = findBirthDateIssue(fields, required === 'ledger', today);
        if (message) context.addIssue({ code: 'custom', message, path: ['year'] });
      })
      .transform(parseBirthDate),
    address: longTextSchema.min(minimumLength, toIssueMessage('customerForm.required.address')),
    occupation: shortTextSchema.min(minimumLength, toIssueMessage('customerForm.required.occupation')),
    phone: optionalPhoneSchema,
  });
}

export function toCustomerFormValues(customer: Partial<CustomerDetails> | null): CustomerFormValues {
  return {
    name: customer?.name ?? '',
    kana: customer?.kana ?? '',
    birthDate: splitBirthDate(customer?.birthDate ?? null),
    address: customer?.address ?? '',
    occupation: customer?.occupation ?? '',
    phone: formatPhone(customer?.phone ?? ''),
  };
}
