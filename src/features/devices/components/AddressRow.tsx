import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { formatAddress } from '../rules/formatPairing';
import { AddressSheet } from './AddressSheet';

export function AddressRow({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingsRow
        icon="desktop-outline"
        label={t('devices.editAddress')}
        detail={formatAddress(address)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AddressSheet currentAddress={address} onClose={() => setIsEditing(false)} />}
    </>
  );
}
