import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/layout/Stack';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { FREE_APPRAISAL_LIMIT } from '../../../constants/limits';
import { usePlanUsage } from '../hooks/usePlanUsage';

const WARNING_THRESHOLD = 8;

/** The free plan's counter, for a header panel. Renders nothing with Pro. */
export function FreeUsageMeter(): ReactElement | null {
  const { t } = useTranslation();
  const usage = usePlanUsage().data;
  if (!usage || usage.pro) return null;
  const isNearLimit = usage.usedCount >= WARNING_THRESHOLD;
  return (
    <Column gap="xs" style={styles.meter}>
      <Text variant="caption" color={isNearLimit ? 'warningOnPanel' : 'onPanelMuted'} align="right">
        {t('appraisals.usage', { usedCount: usage.usedCount, limit: FREE_APPRAISAL_LIMIT })}
      </Text>
      <ProgressBar
        label={t('appraisals.usageLabel')}
        fraction={usage.usedCount / FREE_APPRAISAL_LIMIT}
        color={isNearLimit ? 'warningOnPanel' : 'primary'}
        trackColor="panelBorder"
      />
    </Column>
  );
}

const styles = StyleSheet.create({ meter: { minWidth: 96 } });
