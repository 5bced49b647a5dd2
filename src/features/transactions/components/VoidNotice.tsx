import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useLanguage } from '../../../hooks/useLanguage';
import type { PurchaseVoid } from '../../../types/purchase';
import { formatDateTime } from '../../../utils/formatDate';

export function VoidNotice({ voidedAt, voidReason }: PurchaseVoid): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Banner
      tone="error"
      title={t('transactionDetail.voidedAt', { time: formatDateTime(voidedAt, language) })}
      message={t('transactionDetail.voidReason', { reason: voidReason })}
    />
  );
}
