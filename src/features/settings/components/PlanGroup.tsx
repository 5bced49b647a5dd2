import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { FREE_APPRAISAL_LIMIT } from '../../../constants/limits';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { usePlanUsage } from '../../billing/hooks/usePlanUsage';
import { useRestorePurchases } from '../../billing/hooks/useRestorePurchases';

export function PlanGroup({ isPro }: { isPro: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const usage = usePlanUsage().data;
  const restore = useRestorePurchases();
  const usageText =
    usage && t('appraisals.usage', { usedCount: usage.usedCount, limit: FREE_APPRAISAL_LIMIT });
  return (
    <SettingsGroup title={t('settings.plan.title')}>
      <SettingsRow
        icon="diamond-outline"
        tone={usage?.isLimitReached ? 'warning' : 'success'}
        label={t(isPro ? 'settings.plan.pro' : 'settings.plan.free')}
        detail={isPro ? t('settings.plan.unlimited') : usageText}
        onPress={() => navigation.navigate('Paywall')}
      />
      {isParent && (
        <SettingsRow
          icon="refresh-outline"
          label={t('settings.plan.restore')}
          detail={t('settings.plan.restoreHint')}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      )}
    </SettingsGroup>
  );
}
