import {
  createCustomerSchema,
  toCustomerFormValues,
  type CustomerDetails,
  type CustomerFormValues,
} from '../../customers/rules/customerForm';

/**
 * Returns the valid part of an unfinished form. Each invalid field keeps its value from `customer`.
 * Returns null when there is no valid name, which a customer record requires.
 */
export function parseDetailsDraft(
  values: CustomerFormValues,
  customer: CustomerDetails | null,
  today: string,
): CustomerDetails | null {
  const storedValues = toCustomerFormValues(customer);
  const issues = createCustomerSchema('ledger', today).safeParse(values).error?.issues ?? [];
  const invalidFields = issues.map(({ path }) => path[0] as keyof CustomerFormValues);
  const restoredValues = Object.fromEntries(invalidFields.map((field) => [field, storedValues[field]]));
  return createCustomerSchema('name', today).safeParse({ ...values, ...restoredValues }).data ?? null;
}
