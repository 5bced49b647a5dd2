import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';

/** iOS has no API for this permission: a denial is indistinguishable from an unreachable server. */
export function LocalNetworkNotice(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useAction(useServices().system.openSettings);
  return (
    <Banner
      tone="info"
      icon="wifi-outline"
      title={t('devices.localNetwork.title')}
      message={t('devices.localNetwork.message')}
      action={{ label: t('common.enableInSettings'), onPress: openSettings.run }}
    />
  );
}
