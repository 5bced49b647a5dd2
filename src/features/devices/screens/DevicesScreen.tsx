import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { useIsParent } from '../../../hooks/useDeviceRole';
import type { ScreenProps } from '../../../navigation/types';
import { useStatusPresentation } from '../../sync/hooks/useStatusPresentation';
import { useSyncState } from '../../sync/hooks/useSyncEngine';
import { AddressRow } from '../components/AddressRow';
import { ChildDeviceList } from '../components/ChildDeviceList';
import { LocalNetworkNotice } from '../components/LocalNetworkNotice';
import { PairingCodeCard } from '../components/PairingCodeCard';
import { ServerIntroduction } from '../components/ServerIntroduction';
import { useChildRegistry } from '../hooks/useChildRegistry';

function ChildManagement({ address }: { address: string }): ReactElement {
  const registry = useChildRegistry();
  if (!registry.data) return <QueryFallback query={registry} />;
  return (
    <>
      <PairingCodeCard address={address} childDevices={registry.data.childDevices} />
      <ChildDeviceList {...registry.data} />
    </>
  );
}

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactElement {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const address = useSyncState((state) => state.address);
  const status = useSyncState((state) => state.status);
  const { isFailure, tone, icon, title, hint, action } = useStatusPresentation();
  const openJoin = (): void => navigation.navigate('Join', { role: isParent ? 'parent' : 'child' });

  if (!address) {
    return (
      <Screen
        title={t('devices.title')}
        footer={<Button label={t('join.connectTitle')} onPress={openJoin} />}
      >
        <ServerIntroduction />
      </Screen>
    );
  }
  return (
    <Screen title={t('devices.title')}>
      {isFailure && <Banner tone={tone} icon={icon} title={title} message={hint} action={action} />}
      {status === 'unreachable' && <LocalNetworkNotice />}
      {isParent && status !== 'notRegistered' && <ChildManagement address={address} />}
      <SettingsGroup title={t('devices.connection')}>
        <SettingsRow
          icon={icon}
          tone={tone}
          label={t('devices.syncStatus')}
          detail={title}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <AddressRow address={address} />
        <SettingsRow
          icon="key-outline"
          label={t('join.pairAgain')}
          detail={t('devices.pairAgainHint')}
          onPress={openJoin}
        />
      </SettingsGroup>
      {!isParent && <Banner tone="info" message={t('devices.childHint')} />}
    </Screen>
  );
}
