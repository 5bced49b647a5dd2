import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import type { Purchase } from '../../../types/purchase';
import { CustomerSummary } from '../../customers/components/CustomerSummary';
import { DetailSection } from './DetailSection';

export function SellerSection({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customer } = purchase.snapshot;
  return (
    <DetailSection title={t('transactionDetail.seller')}>
      <Text variant="bodyStrong" color="title" language={customer.inputLang}>
        {customer.name}
      </Text>
      <CustomerSummary customer={customer} />
      {customer.invoiceNumber !== null && (
        <LabeledValue label={t('terms.field.invoiceNumber')} value={customer.invoiceNumber} />
      )}
      <Button
        isCompact
        variant="secondary"
        icon="person-outline"
        label={t('transactionDetail.viewCustomer')}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: purchase.customerId })}
      />
    </DetailSection>
  );
}
