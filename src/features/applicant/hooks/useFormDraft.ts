import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../providers/RuntimeContext';
import { useToast } from '../../../providers/ToastProvider';
import { describeError } from '../../../utils/describeError';
import type { CustomerForm } from '../../customers/hooks/useCustomerForm';
import { findFormDraft, saveFormDraft } from '../repository/formDraftRepository';

/** Restores the stored draft into the form, and stores each change, so that input survives a restart. */
export function useFormDraft({ reset, subscribe }: CustomerForm, appraisalId: string): void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();

  useEffect(() => {
    // An unreadable draft leaves the form with the customer's stored details.
    void findFormDraft(services, appraisalId)
      .catch(() => null)
      .then((values) => values && reset(values, { keepDefaultValues: true }));
  }, [services, appraisalId, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          saveFormDraft(services, { appraisalId, values }).catch((error: unknown) =>
            showToast({ tone: 'error', message: describeError(error, t) }),
          );
        },
      }),
    [services, appraisalId, subscribe, showToast, t],
  );
}
