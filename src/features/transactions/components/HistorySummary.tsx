import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PanelCard } from '../../../components/layout/HeaderPanel';
import { Column, Row } from '../../../components/layout/Stack';
import { Amount } from '../../../components/ui/Amount';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../config/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDateRange } from '../../../utils/dateRange';
import { formatYen } from '../../../utils/formatYen';
import type { DateRange } from '../../../utils/japanTime';
import type { RangeSummary } from '../repository/historyRepository';
import { buildChartBuckets, trimFutureDays } from '../rules/chartBuckets';
import { PurchaseChart } from './PurchaseChart';

interface HistorySummaryProps {
  /** Null while a search covers all dates. */
  range: DateRange | null;
  /** Undefined while loading and after a failure. */
  summary: RangeSummary | undefined;
  hasFailed: boolean;
  today: string;
}

export function HistorySummary({ range, summary, hasFailed, today }: HistorySummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!summary) {
    return (
      <PanelCard>
        <Text variant="caption" color="onPanelMuted">
          {t(hasFailed ? 'common.loadFailed' : 'common.loading')}
        </Text>
        <Text variant="largeAmount" color="onPanelMuted" aria-hidden>
          –
        </Text>
      </PanelCard>
    );
  }

  const elapsedRange = range && trimFutureDays(range, summary.dailyTotals, today);
  const period = elapsedRange ? formatDateRange(elapsedRange, language, today) : t('transactions.allDates');
  return (
    <PanelCard>
      <Column gap="none" aria-live="polite">
        <Text variant="caption" color="onPanelMuted">
          {`${period} · ${t('common.purchaseCount', { count: summary.purchaseCount })}`}
        </Text>
        <Row gap="md" align="flex-end" isWrapping>
          <Amount value={summary.total} variant="largeAmount" color="onPanel" testID="history-total" />
          {elapsedRange && (
            <PurchaseChart buckets={buildChartBuckets(elapsedRange, summary.dailyTotals)} today={today} />
          )}
        </Row>
      </Column>
      <Row gap="none" justify="space-between" isWrapping style={styles.payments}>
        {(['cash', 'transfer'] as const).map((method) => (
          <Text key={method} variant="caption" color="onPanelMuted">
            {`${t(`terms.paymentMethod.${method}`)} ${formatYen(summary[`${method}Total`], language)}`}
          </Text>
        ))}
      </Row>
    </PanelCard>
  );
}

const styles = StyleSheet.create({ payments: { columnGap: spacing.md } });
