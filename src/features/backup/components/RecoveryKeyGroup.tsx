import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, waitForSheetDismissal } from '../../../components/ui/BottomSheet';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import { PinPromptSheet } from '../../applicant/components/PinPromptSheet';
import { getPinState } from '../../applicant/repository/pinRepository';
import { RecoveryKeyDetails } from './RecoveryKeyDetails';

/** Shows the key on request, after the staff PIN when one is set. */
export function RecoveryKeyGroup({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [openSheet, setOpenSheet] = useState<'pin' | 'key' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const keyRequest = useAction(async () => {
    const { credential } = await getPinState(services);
    setOpenSheet(credential ? 'pin' : 'key');
  });

  async function openKeySheet(): Promise<void> {
    closeSheet();
    await waitForSheetDismissal();
    setOpenSheet('key');
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="key-outline"
          label={t('backup.key.show')}
          detail={t('backup.key.showHint')}
          onPress={keyRequest.run}
        />
      </SettingsGroup>
      {openSheet === 'pin' && (
        <PinPromptSheet onVerified={openKeySheet} onReset={openKeySheet} onClose={closeSheet}>
          <Text color="secondary">{t('backup.key.pinPrompt')}</Text>
        </PinPromptSheet>
      )}
      {openSheet === 'key' && (
        <BottomSheet title={t('backup.key.heading')} onClose={closeSheet}>
          <RecoveryKeyDetails recoveryKey={recoveryKey} />
        </BottomSheet>
      )}
    </>
  );
}
