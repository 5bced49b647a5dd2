import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { Column } from '../../../components/layout/Stack';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import type { Customer } from '../../../types/records';
import { HandOverButton } from '../../applicant/components/HandOverButton';
import { updateAppraisal } from '../../appraisals/repository/appraisalRepository';
import { DuplicatePrompt } from '../../customers/components/DuplicatePrompt';
import { StaffNoteBanner } from '../../customers/components/StaffNoteBanner';
import { useVerificationForm } from '../hooks/useVerificationForm';
import type { CustomerStep } from '../repository/customerStepRepository';
import { startTransaction } from '../repository/transactionRepository';
import { ChosenCustomerCard } from './ChosenCustomerCard';
import { IdentityFields } from './IdentityFields';

interface IdentityCheckViewProps extends CustomerStep {
  appraisalId: string;
  customer: Customer;
  onEdit: () => void;
}

/** The Customer step once a customer is chosen: their entries above the identity check. */
export function IdentityCheckView(props: IdentityCheckViewProps): ReactElement {
  const { appraisalId, customer, lastVisit, draft, recentVerifiers, onEdit } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useVerificationForm(appraisalId, customer.id, draft, lastVisit?.docType);
  const saveAppraisal = useDatabaseWrite(updateAppraisal);
  const createTransaction = useDatabaseWrite(startTransaction);
  const detachCustomer = useAction(() => saveAppraisal(appraisalId, { customerId: null }));
  const submit = useAction(
    form.handleSubmit(async (verification) => {
      await createTransaction(appraisalId, verification);
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Consent', params: { appraisalId } }],
      });
    }),
  );

  return (
    <Screen
      title={t('customerStep.title')}
      step="customer"
      footer={
        <Button label={t('common.continue')} isLoading={submit.isRunning} onPress={() => submit.run()} />
      }
    >
      {customer.hasStaffWarning && <StaffNoteBanner customer={customer} />}
      <DuplicatePrompt customerId={customer.id} />
      <ChosenCustomerCard
        customer={customer}
        lastVisit={lastVisit}
        onEdit={onEdit}
        onChange={() => detachCustomer.run()}
      />
      <HandOverButton step="details" appraisalId={appraisalId} language={customer.inputLang} />
      <Card>
        <Column gap="none">
          <Text role="heading" variant="button" color="title">
            {t('customerStep.identity.title')}
          </Text>
          <Text variant="caption" color="muted">
            {t('customerStep.identity.hint')}
          </Text>
        </Column>
        <IdentityFields form={form} recentVerifiers={recentVerifiers} />
      </Card>
    </Screen>
  );
}
