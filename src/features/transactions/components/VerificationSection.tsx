import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Purchase } from '../../../types/purchase';
import { formatDate, formatDateTime } from '../../../utils/formatDate';
import { toJapanDate } from '../../../utils/japanTime';
import { formatTransactionPurpose } from '../../purchase/rules/preciousMetals';
import { DetailSection } from './DetailSection';

export function VerificationSection({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { verification, transactionPurpose } = purchase;
  const { method, docType, docNumberLast4, verifiedBy, verifiedAt } = verification;
  return (
    <DetailSection title={t('transactionDetail.verification')}>
      <Column>
        <LabeledValue
          label={t('terms.field.verificationMethod')}
          value={t(`terms.verificationMethod.${method}`)}
        />
        <LabeledValue label={t('terms.field.documentType')} value={t(`terms.documentType.${docType}`)} />
        {docNumberLast4 ? (
          <LabeledValue label={t('transactionDetail.documentNumber')} value={`•••• ${docNumberLast4}`} />
        ) : null}
        <LabeledValue label={t('terms.field.verifiedBy')} value={verifiedBy} language="ja" />
        {transactionPurpose ? (
          <>
            <LabeledValue
              label={t('completion.preciousMetals.verifiedAt')}
              value={formatDateTime(verifiedAt, language)}
            />
            <LabeledValue
              label={t('completion.preciousMetals.purpose')}
              value={formatTransactionPurpose(transactionPurpose, t)}
            />
          </>
        ) : (
          <LabeledValue
            label={t('terms.field.verifiedAt')}
            value={formatDate(toJapanDate(verifiedAt), language)}
          />
        )}
      </Column>
    </DetailSection>
  );
}
