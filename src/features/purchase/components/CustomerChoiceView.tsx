import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Column } from '../../../components/layout/Stack';
import { Icon } from '../../../components/ui/Icon';
import { RecordCard } from '../../../components/ui/RecordCard';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { HandOverButton } from '../../applicant/components/HandOverButton';
import { updateAppraisal } from '../../appraisals/repository/appraisalRepository';
import { CustomerCard } from '../../customers/components/CustomerCard';
import { CustomerPickerSheet } from '../../customers/components/CustomerPickerSheet';
import type { Seller } from '../../customers/repository/visitRepository';

interface CustomerChoiceViewProps {
  appraisalId: string;
  recentSellers: Seller[];
  onCreate: () => void;
}

/** The Customer step of an appraisal that has no customer. */
export function CustomerChoiceView({
  appraisalId,
  recentSellers,
  onCreate,
}: CustomerChoiceViewProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveAppraisal = useDatabaseWrite(updateAppraisal);
  const chevron = <Icon name="chevron-forward" size={18} color="muted" />;

  async function attachCustomer(customerId: string): Promise<void> {
    await saveAppraisal(appraisalId, { customerId });
    setIsPickerOpen(false);
  }

  const selectSeller = useAction(attachCustomer);

  return (
    <Screen title={t('customerStep.title')} step="customer">
      <Column gap="xs">
        <Text role="heading" variant="header" color="title">
          {t('customerStep.choice.title')}
        </Text>
        <Text variant="small" color="secondary">
          {t('customerStep.choice.message')}
        </Text>
      </Column>
      {recentSellers.length > 0 && <SectionTitle title={t('customerStep.recentSellers')} />}
      {recentSellers.map(({ customer, lastVisit }) => (
        <CustomerCard
          key={customer.id}
          customer={customer}
          lastVisit={lastVisit}
          onPress={() => selectSeller.run(customer.id)}
        />
      ))}
      {recentSellers.length > 0 && <SectionTitle title={t('customerStep.otherSellers')} />}
      <RecordCard
        icon="search-outline"
        title={t('customerStep.choice.find')}
        details={[t('customerStep.choice.findHint')]}
        trailing={chevron}
        onPress={() => setIsPickerOpen(true)}
      />
      <RecordCard
        icon="person-add-outline"
        title={t('customerStep.choice.create')}
        details={[t('customerStep.choice.createHint')]}
        trailing={chevron}
        onPress={onCreate}
      />
      <Text variant="small" color="muted" align="center">
        {t('customerStep.choice.handOver')}
      </Text>
      <HandOverButton step="details" appraisalId={appraisalId} />
      {isPickerOpen && (
        <CustomerPickerSheet onSelect={attachCustomer} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
