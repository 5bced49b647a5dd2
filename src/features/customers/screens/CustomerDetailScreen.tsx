import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { MenuButton } from '../../../components/ui/MenuButton';
import { PagedList } from '../../../components/ui/PagedList';
import { Text } from '../../../components/ui/Text';
import type { ScreenProps } from '../../../navigation/types';
import { useStartAppraisal } from '../../appraisals/hooks/useStartAppraisal';
import { PurchaseCard } from '../../transactions/components/PurchaseCard';
import { CustomerNotFound } from '../components/CustomerNotFound';
import { CustomerOverviewCards } from '../components/CustomerOverviewCards';
import { useCustomerOverview, useCustomerPurchases } from '../hooks/useCustomers';
import { useDeleteCustomer } from '../hooks/useDeleteCustomer';

export function CustomerDetailScreen({ navigation, route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const overview = useCustomerOverview(customerId);
  const purchases = useCustomerPurchases(customerId);
  const appraisalStart = useStartAppraisal(customerId);
  const deletion = useDeleteCustomer();
  const title = t('customers.detail.title');
  if (overview.error || overview.data === undefined) return <PendingScreen title={title} query={overview} />;
  if (overview.data === null) return <CustomerNotFound title={title} />;

  const { customer } = overview.data;
  const openEditor = (): void => navigation.navigate('CustomerEdit', { customerId });
  return (
    <Screen
      title={title}
      layout="fill"
      headerAction={
        <MenuButton
          title={customer.name}
          actions={[
            { label: t('customers.edit.title'), icon: 'create-outline', onPress: openEditor },
            {
              label: t('customers.delete.action'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deletion.run(customer),
            },
          ]}
        />
      }
      footer={<Button label={t('customers.detail.startAppraisal')} icon="add" onPress={appraisalStart.run} />}
    >
      <PagedList
        query={purchases}
        header={<CustomerOverviewCards overview={overview.data} onEdit={openEditor} />}
        renderRow={(purchase) => <PurchaseCard purchase={purchase} isCustomerHidden />}
        emptyState={<Text color="muted">{t('customers.detail.noPurchases')}</Text>}
      />
    </Screen>
  );
}
