import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { RecordCard } from '../../../components/ui/RecordCard';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Customer } from '../../../types/records';
import { formatDate } from '../../../utils/formatDate';
import { formatPhone } from '../../../utils/phone';
import type { Visit } from '../repository/visitRepository';
import { describeVisit } from '../rules/describeVisit';

export function CustomerCard({
  customer,
  lastVisit,
  onPress,
}: {
  customer: Customer;
  lastVisit?: Visit | null;
  onPress: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, kana, birthDate, phone, hasStaffWarning } = customer;
  return (
    <RecordCard
      icon="person-outline"
      iconTone={hasStaffWarning ? 'warning' : undefined}
      title={name}
      titleLanguage={customer.inputLang}
      details={[
        kana ?? '',
        [birthDate && formatDate(birthDate, language), formatPhone(phone)].filter(Boolean).join(' · '),
        lastVisit ? describeVisit(lastVisit, language) : '',
      ]}
      trailing={
        hasStaffWarning ? (
          <Badge tone="warning" label={t('customers.warning')} />
        ) : (
          <Icon name="chevron-forward" size={18} color="muted" />
        )
      }
      onPress={onPress}
    />
  );
}
