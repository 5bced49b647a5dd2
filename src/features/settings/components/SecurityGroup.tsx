import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { waitForSheetDismissal } from '../../../components/ui/BottomSheet';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useIsParent } from '../../../hooks/useDeviceRole';
import { useToast } from '../../../providers/ToastProvider';
import { PinPromptSheet } from '../../applicant/components/PinPromptSheet';
import { PinSetupSheet } from '../../applicant/components/PinSetupSheet';
import { usePinState } from '../../applicant/hooks/usePinState';
import { BackupRow } from '../../backup/components/BackupRow';

export function SecurityGroup(): ReactElement {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const showToast = useToast();
  const { data: pinState, refetch } = usePinState();
  const [openSheet, setOpenSheet] = useState<'prompt' | 'setup' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // The first hand-over can set the PIN while this tab stays mounted.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const pinChange = useAction(async () => {
    const { data } = await refetch({ throwOnError: true });
    setOpenSheet(data?.credential === null ? 'setup' : 'prompt');
  });

  async function openSetupSheet(): Promise<void> {
    closeSheet();
    await waitForSheetDismissal();
    setOpenSheet('setup');
  }

  async function finishPinChange(): Promise<void> {
    closeSheet();
    showToast({ tone: 'success', message: t('settings.pin.saved') });
    await refetch();
  }

  return (
    <>
      <SettingsGroup title={t('settings.groups.security')}>
        <SettingsRow
          icon="keypad-outline"
          label={t('pin.label')}
          detail={pinState && t(pinState.credential ? 'settings.pin.change' : 'settings.pin.notSet')}
          onPress={pinChange.run}
        />
        {isParent && <BackupRow />}
      </SettingsGroup>
      {openSheet === 'prompt' && (
        <PinPromptSheet onVerified={openSetupSheet} onReset={finishPinChange} onClose={closeSheet}>
          <Text color="secondary">{t('settings.pin.enterCurrent')}</Text>
        </PinPromptSheet>
      )}
      {openSheet === 'setup' && <PinSetupSheet onSaved={finishPinChange} onClose={closeSheet} />}
    </>
  );
}
