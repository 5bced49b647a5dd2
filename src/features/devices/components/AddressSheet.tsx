import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { useAction } from '../../../hooks/useAction';
import { useSyncEngine } from '../../sync/hooks/useSyncEngine';
import { formatAddress } from '../rules/formatPairing';

interface AddressSheetProps {
  currentAddress: string;
  onClose: () => void;
}

export function AddressSheet({ currentAddress, onClose }: AddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const [address, setAddress] = useState(formatAddress(currentAddress));
  const saveAddress = useAction(async () => {
    await syncEngine.changeAddress(address);
    onClose();
  }, 'inline');

  return (
    <BottomSheet title={t('devices.editAddress')} onClose={onClose}>
      <TextField
        label={t('join.address')}
        hint={t('devices.editAddressHint')}
        error={saveAddress.errorMessage}
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={saveAddress.run}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        autoFocus
      />
      <Button label={t('common.save')} isLoading={saveAddress.isRunning} onPress={saveAddress.run} />
    </BottomSheet>
  );
}
