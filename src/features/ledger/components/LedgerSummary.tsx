import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelCard } from '../../../components/layout/HeaderPanel';
import { Column, Row } from '../../../components/layout/Stack';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDate } from '../../../utils/formatDate';
import { formatYen } from '../../../utils/formatYen';
import { addMonths } from '../../../utils/japanTime';
import { useLedgerTotal } from '../hooks/useLedger';
import type { LedgerCriteria } from '../repository/ledgerRepository';

interface LedgerSummaryProps {
  criteria: LedgerCriteria;
  currentMonth: string;
  onMonthChange: (month: string) => void;
}

/** The month switcher, with the count and total of the entries that match `criteria`. */
export function LedgerSummary({ criteria, currentMonth, onMonthChange }: LedgerSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data, error } = useLedgerTotal(criteria);
  const { month } = criteria;
  return (
    <PanelCard>
      <Row gap="none">
        {month && (
          <IconButton
            icon="chevron-back"
            color="onPanel"
            label={t('ledger.previousMonth')}
            onPress={() => onMonthChange(addMonths(month, -1))}
          />
        )}
        <Column gap="none" isFlexible aria-live="polite">
          <Text variant="header" color="onPanel" align="center">
            {month ? formatDate(month, language, 'month') : t('ledger.allDates')}
          </Text>
          <Text variant="small" color="onPanelMuted" align="center">
            {data && !error
              ? `${t('ledger.entryCount', { count: data.entryCount })} · ${formatYen(data.total, language)}`
              : t(error ? 'common.loadFailed' : 'common.loading')}
          </Text>
        </Column>
        {month && (
          <IconButton
            icon="chevron-forward"
            color="onPanel"
            label={t('ledger.nextMonth')}
            isDisabled={month >= currentMonth}
            onPress={() => onMonthChange(addMonths(month, 1))}
          />
        )}
      </Row>
    </PanelCard>
  );
}
