import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Column } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { FREE_APPRAISAL_LIMIT } from '../../../constants/limits';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { PlanComparison } from '../components/PlanComparison';
import { PurchaseControls } from '../components/PurchaseControls';
import { usePlanUsage } from '../hooks/usePlanUsage';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const usage = usePlanUsage();
  const isParent = useIsParent();
  if (!usage.data) return <PendingScreen title={t('billing.title')} query={usage} />;
  const { pro, isLimitReached } = usage.data;
  const footer = isParent ? <PurchaseControls /> : <Banner tone="info" message={t('billing.buyOnParent')} />;
  return (
    <Screen title={t('billing.title')} footer={pro ? undefined : footer}>
      <Column gap="lg">
        <Column align="center">
          <IconTile name={pro ? 'checkmark-circle-outline' : 'infinite-outline'} size={64} />
          <Text role="heading" variant="tabTitle" color="title" align="center">
            {t(pro ? 'billing.proHeadline' : 'billing.headline')}
          </Text>
          {pro && (
            <Text color="secondary" align="center">
              {t('billing.proThanks')}
            </Text>
          )}
          {isLimitReached && (
            <Text color="secondary" align="center">
              {t('billing.limitReached', { limit: FREE_APPRAISAL_LIMIT })}
            </Text>
          )}
        </Column>
        <PlanComparison currentPlan={pro ? 'pro' : 'free'} />
        <Text variant="small" color="muted" align="center">
          {t('billing.recordsStay')}
        </Text>
      </Column>
    </Screen>
  );
}
