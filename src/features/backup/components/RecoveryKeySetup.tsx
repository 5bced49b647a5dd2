import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../providers/RuntimeContext';
import { useUpdateBackupState } from '../hooks/useBackupState';
import { useRecoveryKeyForm } from '../hooks/useRecoveryKeyForm';
import { getOrCreateRecoveryKey } from '../repository/backupStateRepository';
import { HeadingCard } from './HeadingCard';
import { RecoveryKeyDetails } from './RecoveryKeyDetails';
import { RecoveryKeyField } from './RecoveryKeyField';

/** Shows the new key, then hides it while the owner types it back. */
export function RecoveryKeySetup(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const updateBackupState = useUpdateBackupState();
  const keyQuery = useQuery({ queryKey: ['recoveryKey'], queryFn: () => getOrCreateRecoveryKey(services) });
  const [isKeyVisible, setIsKeyVisible] = useState(true);
  const form = useRecoveryKeyForm(keyQuery.data);
  const confirmation = useAction(
    form.handleSubmit(({ recoveryKey }) => updateBackupState({ recoveryKey, isKeyConfirmed: true })),
  );

  if (!keyQuery.data) return <PendingScreen title={t('backup.title')} query={keyQuery} />;
  if (isKeyVisible) {
    return (
      <Screen
        title={t('backup.title')}
        footer={<Button label={t('backup.key.recorded')} onPress={() => setIsKeyVisible(false)} />}
      >
        <HeadingCard icon="key-outline" title={t('backup.key.heading')}>
          <RecoveryKeyDetails recoveryKey={keyQuery.data} />
        </HeadingCard>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('backup.title')}
      onBack={() => setIsKeyVisible(true)}
      footer={
        <Button
          label={t('backup.key.confirm')}
          isLoading={confirmation.isRunning}
          onPress={confirmation.run}
        />
      }
    >
      <HeadingCard
        icon="create-outline"
        title={t('backup.key.confirmHeading')}
        message={t('backup.key.confirmInstruction')}
      >
        <RecoveryKeyField form={form} onSubmit={confirmation.run} />
      </HeadingCard>
      <Button label={t('backup.key.show')} variant="link" onPress={() => setIsKeyVisible(true)} />
    </Screen>
  );
}
