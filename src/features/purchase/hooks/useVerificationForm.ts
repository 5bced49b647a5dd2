import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DocumentType } from '../../../constants/enums';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../providers/RuntimeContext';
import { useToast } from '../../../providers/ToastProvider';
import type { VerificationFields } from '../../../types/purchase';
import { describeError } from '../../../utils/describeError';
import { saveVerificationDraft } from '../repository/customerStepRepository';
import {
  createVerificationSchema,
  toVerificationFields,
  toVerificationFormValues,
  type VerificationFormValues,
} from '../rules/identityDocument';

export type VerificationForm = UseFormReturn<VerificationFormValues, unknown, VerificationFields>;

/** The identity check of one customer. It reads `draft` once, and stores each change as the new draft. */
export function useVerificationForm(
  appraisalId: string,
  customerId: string,
  draft: VerificationFields | null,
  lastDocType: DocumentType | undefined,
): VerificationForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const showToast = useToast();
  const saveDraft = useDatabaseWrite(saveVerificationDraft);
  const form = useForm({
    resolver: zodResolver(createVerificationSchema(useToday())),
    defaultValues: toVerificationFormValues(draft, clock.now(), lastDocType),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          saveDraft({ appraisalId, customerId, fields: toVerificationFields(values) }).catch(
            (error: unknown) => showToast({ tone: 'error', message: describeError(error, t) }),
          );
        },
      }),
    [subscribe, saveDraft, appraisalId, customerId, showToast, t],
  );

  return form;
}
