import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/layout/Page';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import { getAppraisalDetail, type AppraisalDetail } from '../../appraisals/repository/appraisalRepository';
import { CustomerFields } from '../../customers/components/CustomerFields';
import { useCustomerForm } from '../../customers/hooks/useCustomerForm';
import type { CustomerDetails } from '../../customers/rules/customerForm';
import { useFormDraft } from '../hooks/useFormDraft';
import { saveApplicantDetails } from '../repository/applicantRepository';
import { parseDetailsDraft } from '../rules/detailsDraft';
import { ApplicantQuote } from './ApplicantQuote';

/** The unsubmitted input of the form. */
export interface DetailsDraft {
  /** True when the seller has typed something but no valid name, so that `save` can store nothing. */
  isUnnamed: () => boolean;
  /** Stores the valid fields. */
  save: () => Promise<void>;
}

interface DetailsStepProps {
  appraisalId: string;
  header: ReactNode;
  draftRef: Ref<DetailsDraft>;
  onSaved: () => Promise<void>;
}

function DetailsForm({
  appraisalId,
  detail: { customer, activeLines },
  header,
  draftRef,
  onSaved,
}: DetailsStepProps & { detail: AppraisalDetail }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const form = useCustomerForm(customer, 'ledger');
  const { isDirty } = form.formState;
  const saveDetails = useDatabaseWrite(saveApplicantDetails);
  useFormDraft(form, appraisalId);

  useImperativeHandle(draftRef, () => ({
    isUnnamed: () => isDirty && !parseDetailsDraft(form.getValues(), customer, today),
    async save() {
      const details = parseDetailsDraft(form.getValues(), customer, today);
      if (isDirty && details) await saveDetails(appraisalId, details, language);
    },
  }));

  const submission = useAction(
    form.handleSubmit(async (details: CustomerDetails) => {
      await saveDetails(appraisalId, details, language);
      await onSaved();
    }),
  );

  return (
    <Page
      header={header}
      footer={
        <Button label={t('common.continue')} isLoading={submission.isRunning} onPress={submission.run} />
      }
    >
      <ApplicantQuote lines={activeLines} />
      <Banner tone="info" icon="shield-checkmark-outline" message={t('applicant.purposeOfUse')} />
      <CustomerFields form={form} />
    </Page>
  );
}

/** The seller's quote and the form for their own details. */
export function DetailsStep(props: DetailsStepProps): ReactElement {
  const { appraisalId, header } = props;
  const detail = useDatabaseQuery(['applicantDetails', appraisalId], (db) =>
    getAppraisalDetail(db, appraisalId),
  );
  if (detail.data) return <DetailsForm {...props} detail={detail.data} />;
  return (
    <Page header={header}>
      <QueryFallback query={detail} />
    </Page>
  );
}
