import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/layout/Divider';
import { Column, Row } from '../../../components/layout/Stack';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { colors, spacing, typography } from '../../../config/theme';
import { FREE_APPRAISAL_LIMIT } from '../../../constants/limits';

const PLANS = ['free', 'pro'] as const;
const COMMON_FEATURES = ['documents', 'ledger', 'languages'] as const;
type Plan = (typeof PLANS)[number];

function PlanCard({ plan, isCurrent }: { plan: Plan; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, plan === 'pro' && styles.highlighted]}>
      <Column gap="xs">
        <Text role="heading" variant="header" color="title">
          {t(`billing.${plan}`)}
        </Text>
        <Text variant="bodyStrong" color={plan === 'pro' ? 'link' : 'secondary'} style={styles.allowance}>
          {t(`billing.${plan}Allowance`, { limit: FREE_APPRAISAL_LIMIT })}
        </Text>
      </Column>
      <Divider />
      {COMMON_FEATURES.map((feature) => (
        <Row key={feature} gap="xs" align="flex-start">
          <Icon name="checkmark" size={18} color="link" />
          <Text variant="small" style={styles.feature}>
            {t(`billing.features.${feature}`)}
          </Text>
        </Row>
      ))}
      {isCurrent && <Badge label={t('billing.currentPlan')} tone="info" />}
    </Card>
  );
}

export function PlanComparison({ currentPlan }: { currentPlan: Plan }): ReactElement {
  return (
    <Row gap="md" align="stretch">
      {PLANS.map((plan) => (
        <PlanCard key={plan} plan={plan} isCurrent={plan === currentPlan} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'flex-start', paddingHorizontal: spacing.md },
  highlighted: { borderColor: colors.link, backgroundColor: colors.primaryContainer },
  // Two lines, so that the feature rows of both cards align.
  allowance: { minHeight: typography.bodyStrong.lineHeight * 2 },
  feature: { flexShrink: 1 },
});
