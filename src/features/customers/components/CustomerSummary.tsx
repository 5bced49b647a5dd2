import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import type { Language } from '../../../constants/languages';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import type { CustomerSnapshot } from '../../../types/purchase';
import type { Customer } from '../../../types/records';
import { calculateAge } from '../../../utils/birthDate';
import { formatOccupation } from '../../../utils/occupation';
import { formatPhone } from '../../../utils/phone';
import { describeBirthDate } from '../rules/describeBirthDate';

interface LedgerValueProps {
  label: string;
  value: string | null;
  language?: Language;
}

function LedgerValue({ label, value, language }: LedgerValueProps): ReactElement {
  const { t } = useTranslation();
  if (!value) return <LabeledValue label={label} value={t('customerForm.notEntered')} color="error" />;
  return <LabeledValue label={label} value={value} language={language} />;
}

/** A customer's details without the name. A snapshot shows the age at its purchase. */
export function CustomerSummary({ customer }: { customer: Customer | CustomerSnapshot }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { kana, birthDate, address, occupation, phone } = customer;
  const birthDateText =
    birthDate &&
    describeBirthDate(birthDate, 'age' in customer ? customer.age : calculateAge(birthDate, today), language);

  return (
    <Column>
      {kana ? <LabeledValue label={t('terms.field.kana')} value={kana} language="ja" /> : null}
      <LedgerValue label={t('terms.field.birthDate')} value={birthDateText} />
      <LedgerValue label={t('terms.field.address')} value={address} language="ja" />
      <LedgerValue label={t('terms.field.occupation')} value={formatOccupation(occupation, t)} />
      {phone ? <LabeledValue label={t('terms.field.phone')} value={formatPhone(phone)} /> : null}
    </Column>
  );
}
