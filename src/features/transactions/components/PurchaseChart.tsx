import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../../config/theme';
import { useLanguage } from '../../../hooks/useLanguage';
import { formatDateRange } from '../../../utils/dateRange';
import { formatYen } from '../../../utils/formatYen';
import type { ChartBucket } from '../rules/chartBuckets';

const CHART_HEIGHT = 36;
const MIN_BAR_HEIGHT = 4;

interface PurchaseChartProps {
  buckets: ChartBucket[];
  today: string;
}

/** One bar per bucket, with the latest purchases highlighted. Screen readers get the non-zero values as one label. */
export function PurchaseChart({ buckets, today }: PurchaseChartProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const nonZeroBuckets = buckets.filter(({ total }) => total > 0);
  if (buckets.length < 2 || nonZeroBuckets.length === 0) return null;

  const maxTotal = Math.max(...nonZeroBuckets.map(({ total }) => total));
  const values = nonZeroBuckets
    .map((bucket) => `${formatDateRange(bucket, language, today)}, ${formatYen(bucket.total, language)}`)
    .join('; ');
  return (
    <View accessible role="img" aria-label={t('transactions.chart', { values })} style={styles.chart}>
      {buckets.map((bucket) => (
        <View key={bucket.from} style={styles.column}>
          <View
            style={[
              styles.bar,
              bucket.total > 0 && {
                height: Math.max(MIN_BAR_HEIGHT, (bucket.total / maxTotal) * CHART_HEIGHT),
              },
              bucket === nonZeroBuckets.at(-1) && styles.highlighted,
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexGrow: 1,
    flexBasis: 64,
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  column: { flex: 1, maxWidth: 14, alignItems: 'flex-end' },
  bar: {
    width: '66%',
    height: 1,
    borderRadius: radius.full,
    backgroundColor: colors.onPanelMuted,
    opacity: 0.55,
  },
  highlighted: { backgroundColor: colors.primary, opacity: 1 },
});
