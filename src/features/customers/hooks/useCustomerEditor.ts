import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToday } from '../../../hooks/useToday';
import { useSettings } from '../../../providers/RuntimeContext';
import { useToast } from '../../../providers/ToastProvider';
import type { Customer } from '../../../types/records';
import { createCustomer, updateCustomer } from '../repository/customerRepository';
import {
  createCustomerProfileSchema,
  getChangedFields,
  toCustomerProfileValues,
  type CustomerProfile,
  type CustomerProfileValues,
} from '../rules/customerProfile';

interface CustomerEditor {
  form: UseFormReturn<CustomerProfileValues, unknown, CustomerProfile>;
  save: Action<[]>;
}

/** A null `customer` creates one. Only edited fields are written, so concurrent changes to the others survive. */
export function useCustomerEditor(customer: Customer | null): CustomerEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const defaultLanguage = useSettings((settings) => settings.defaultApplicantLanguage);
  const [original] = useState(customer);
  const form = useForm({
    resolver: zodResolver(createCustomerProfileSchema(useToday())),
    defaultValues: toCustomerProfileValues(original, defaultLanguage),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const writeCreation = useDatabaseWrite(createCustomer);
  const writeUpdate = useDatabaseWrite(updateCustomer);

  const save = useAction(
    form.handleSubmit(async (profile) => {
      if (original) await writeUpdate(original.id, getChangedFields(original, profile));
      const navigationAction = original
        ? StackActions.pop()
        : StackActions.replace('CustomerDetail', { customerId: await writeCreation(profile) });
      markSaved();
      showToast({ tone: 'success', message: t('common.saved') });
      navigation.dispatch(navigationAction);
    }),
  );

  return { form, save };
}
