import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../../components/layout/Screen';
import { BackupOverview } from '../components/BackupOverview';
import { RecoveryKeySetup } from '../components/RecoveryKeySetup';
import { useBackupState } from '../hooks/useBackupState';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useBackupState();
  if (!state.data) return <PendingScreen title={t('backup.title')} query={state} />;
  const { recoveryKey, isKeyConfirmed } = state.data;
  return recoveryKey && isKeyConfirmed ? <BackupOverview recoveryKey={recoveryKey} /> : <RecoveryKeySetup />;
}
