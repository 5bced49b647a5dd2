import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Column } from '../../../components/layout/Stack';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { FREE_APPRAISAL_LIMIT } from '../../../constants/limits';
import { PlanComparison } from '../components/PlanComparison';
import { usePlanUsage } from '../hooks/usePlanUsage';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const usage = usePlanUsage();
  if (!usage.data) return <PendingScreen title={t('billing.title')} query={usage} />;
  return (
    <Screen title={t('billing.title')}>
      <Column gap="xl">
        <Column align="center">
          <IconTile name="infinite-outline" size={72} />
          <Text role="heading" variant="tabTitle" color="title" align="center">
            {t('billing.headline')}
          </Text>
          {usage.data.isLimitReached && (
            <Text color="secondary" align="center">
              {t('billing.limitReached', { limit: FREE_APPRAISAL_LIMIT })}
            </Text>
          )}
        </Column>
        <PlanComparison currentPlan={usage.data.pro ? 'pro' : 'free'} />
        <Text variant="small" color="muted" align="center">
          {t('billing.recordsStay')}
        </Text>
      </Column>
    </Screen>
  );
}
