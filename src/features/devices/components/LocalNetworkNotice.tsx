import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Stack';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';

/** iOS has no API for this permission: a denial is indistinguishable from an unreachable server. */
export function LocalNetworkNotice(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useAction(useServices().system.openSettings);
  return (
    <Column>
      <Banner
        tone="info"
        icon="wifi-outline"
        title={t('devices.localNetwork.title')}
        message={t('devices.localNetwork.message')}
      />
      <Button
        label={t('common.enableInSettings')}
        icon="settings-outline"
        variant="secondary"
        isCompact
        onPress={openSettings.run}
      />
    </Column>
  );
}
