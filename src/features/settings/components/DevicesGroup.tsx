import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { formatAddress } from '../../devices/rules/formatPairing';
import { useSyncState } from '../../sync/hooks/useSyncEngine';

export function DevicesGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = useSyncState((state) => state.address);
  return (
    <SettingsGroup title={t('devices.groupTitle')}>
      <SettingsRow
        icon="phone-portrait-outline"
        label={t('devices.title')}
        detail={address ? formatAddress(address) : t('devices.standalone.summary')}
        onPress={() => navigation.navigate('Devices')}
      />
    </SettingsGroup>
  );
}
