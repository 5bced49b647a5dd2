import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useToday } from '../../../hooks/useToday';
import {
  createCustomerSchema,
  toCustomerFormValues,
  type CustomerDetails,
  type CustomerFormValues,
  type RequiredFields,
} from '../rules/customerForm';

export type CustomerForm = UseFormReturn<CustomerFormValues, unknown, CustomerDetails>;

/** The form behind `CustomerFields`. It reads `customer` once, so later changes never disturb typing. */
export function useCustomerForm(
  customer: Partial<CustomerDetails> | null,
  required: RequiredFields,
): CustomerForm {
  return useForm({
    resolver: zodResolver(createCustomerSchema(required, useToday())),
    defaultValues: toCustomerFormValues(customer),
  });
}
