import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useSettings } from '../../../providers/RuntimeContext';
import type { Customer } from '../../../types/records';
import { CustomerFields } from '../../customers/components/CustomerFields';
import { useCustomerForm } from '../../customers/hooks/useCustomerForm';
import { updateCustomer } from '../../customers/repository/customerRepository';
import { createAppraisalCustomer } from '../repository/customerStepRepository';

interface CustomerEditorViewProps {
  appraisalId: string;
  /** Null creates a customer and attaches it to the appraisal. */
  customer: Customer | null;
  onClose: () => Promise<void>;
}

/** Staff type the seller's details. Back closes this view and stays on the Customer step. */
export function CustomerEditorView({
  appraisalId,
  customer,
  onClose,
}: CustomerEditorViewProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const inputLang = useSettings((settings) => settings.defaultApplicantLanguage);
  const form = useCustomerForm(customer, 'name');
  const { isDirty } = form.formState;
  const addCustomer = useDatabaseWrite(createAppraisalCustomer);
  const saveCustomer = useDatabaseWrite(updateCustomer);
  const save = useAction(
    form.handleSubmit(async (details) => {
      if (customer) await saveCustomer(customer.id, details);
      else await addCustomer(appraisalId, { ...details, inputLang });
      await onClose();
    }),
  );

  usePreventRemove(true, async () => {
    if (!isDirty || (await confirmDiscard())) await onClose();
  });

  return (
    <Screen
      title={t(customer ? 'customerStep.editTitle' : 'customerStep.choice.create')}
      step="customer"
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={() => save.run()} />}
    >
      {!customer && <Banner tone="info" message={t('customerStep.nameAloneHint')} />}
      <Card>
        <CustomerFields form={form} />
      </Card>
    </Screen>
  );
}
