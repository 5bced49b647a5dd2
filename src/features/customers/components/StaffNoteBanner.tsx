import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import type { Customer } from '../../../types/records';

/** For staff screens only. */
export function StaffNoteBanner({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { hasStaffWarning, staffNote } = customer;
  return (
    <Banner
      tone={hasStaffWarning ? 'warning' : 'info'}
      title={t(hasStaffWarning ? 'customers.warning' : 'customers.edit.staffNote')}
      message={staffNote || undefined}
    />
  );
}
