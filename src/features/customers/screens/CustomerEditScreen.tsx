import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import type { ScreenProps } from '../../../navigation/types';
import type { Customer } from '../../../types/records';
import { CustomerFields } from '../components/CustomerFields';
import { CustomerNotFound } from '../components/CustomerNotFound';
import { StaffFields } from '../components/StaffFields';
import { useCustomerEditor } from '../hooks/useCustomerEditor';
import { useCustomerOverview } from '../hooks/useCustomers';

function CustomerEditor({ customer }: { customer: Customer | null }): ReactElement {
  const { t } = useTranslation();
  const { form, save } = useCustomerEditor(customer);
  return (
    <Screen
      title={t(customer ? 'customers.edit.title' : 'customers.new')}
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={() => save.run()} />}
    >
      {!customer && <Banner tone="info" message={t('customerStep.nameAloneHint')} />}
      <Card>
        <CustomerFields form={form} />
      </Card>
      <FormProvider {...form}>
        <StaffFields />
      </FormProvider>
    </Screen>
  );
}

function StoredCustomerEditor({ customerId }: { customerId: string }): ReactElement {
  const { t } = useTranslation();
  const overview = useCustomerOverview(customerId);
  const title = t('customers.edit.title');
  if (overview.data === undefined) return <PendingScreen title={title} query={overview} />;
  if (overview.data === null) return <CustomerNotFound title={title} />;
  return <CustomerEditor customer={overview.data.customer} />;
}

export function CustomerEditScreen({ route }: ScreenProps<'CustomerEdit'>): ReactElement {
  const customerId = route.params?.customerId;
  return customerId ? (
    <StoredCustomerEditor key={customerId} customerId={customerId} />
  ) : (
    <CustomerEditor customer={null} />
  );
}
