import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import type { Purchase } from '../../../types/purchase';
import { DetailSection } from './DetailSection';

export function PaymentSection({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { bankAccount } = purchase.snapshot.customer;
  return (
    <DetailSection title={t('transactionDetail.payment')}>
      <Column>
        <LabeledValue
          label={t('terms.field.paymentMethod')}
          value={t(`terms.paymentMethod.${purchase.paymentMethod}`)}
        />
        {bankAccount !== null && (
          <LabeledValue label={t('terms.field.bankAccount')} value={bankAccount} language="ja" />
        )}
      </Column>
    </DetailSection>
  );
}
