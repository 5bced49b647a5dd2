import { useEffect, useState } from 'react';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import type { Customer } from '../../../types/records';
import { useCustomerForm, type CustomerForm } from '../../customers/hooks/useCustomerForm';
import { updateCustomer } from '../../customers/repository/customerRepository';
import { toCustomerFormValues } from '../../customers/rules/customerForm';

export interface CustomerCorrection {
  form: CustomerForm;
  isOpen: boolean;
  hasUnsavedInput: boolean;
  /** Shows the form with the stored values, and highlights and focuses what the ledger still needs. */
  open: () => void;
  /** Stores the form and closes it. Returns false, and keeps it open, when a field is invalid. */
  save: () => Promise<boolean>;
}

export function useCustomerCorrection(customer: Customer): CustomerCorrection {
  const form = useCustomerForm(customer, 'ledger');
  const writeCustomer = useDatabaseWrite(updateCustomer);
  const [isOpen, setIsOpen] = useState(false);
  const { handleSubmit, setFocus } = form;
  const { isDirty } = form.formState;

  // Fields take focus only once mounted. A complete form is opened to correct the birth date.
  useEffect(() => {
    if (isOpen) void handleSubmit(() => setFocus('birthDate.year'))();
  }, [isOpen, handleSubmit, setFocus]);

  function open(): void {
    form.reset(toCustomerFormValues(customer));
    setIsOpen(true);
  }

  async function save(): Promise<boolean> {
    let isSaved = false;
    await handleSubmit(async (details) => {
      await writeCustomer(customer.id, details);
      setIsOpen(false);
      isSaved = true;
    })();
    return isSaved;
  }

  return { form, isOpen, hasUnsavedInput: isOpen && isDirty, open, save };
}
