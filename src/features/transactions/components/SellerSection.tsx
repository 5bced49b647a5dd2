import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { Text } from '../../../components/ui/Text';
import type { CustomerSnapshot } from '../../../types/purchase';
import { CustomerSummary } from '../../customers/components/CustomerSummary';
import { DetailSection } from './DetailSection';

export function SellerSection({ customer }: { customer: CustomerSnapshot }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailSection title={t('transactionDetail.seller')}>
      <Text variant="bodyStrong" color="title" language={customer.inputLang}>
        {customer.name}
      </Text>
      <CustomerSummary customer={customer} />
      {customer.invoiceNumber !== null && (
        <LabeledValue label={t('terms.field.invoiceNumber')} value={customer.invoiceNumber} />
      )}
    </DetailSection>
  );
}
