import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { SettingsGroup } from '../../../components/ui/SettingsGroup';
import { SettingsRow } from '../../../components/ui/SettingsRow';
import { Text } from '../../../components/ui/Text';
import { useAction } from '../../../hooks/useAction';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useServices } from '../../../providers/RuntimeContext';
import type { FilePath } from '../../../services/types';
import { ProgressCard } from '../components/ProgressCard';
import { RecoveryKeyField } from '../components/RecoveryKeyField';
import { useRecoveryKeyForm } from '../hooks/useRecoveryKeyForm';
import { useRestoreBackup } from '../hooks/useRestoreBackup';

export function RestoreBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const [path, setPath] = useState<FilePath | null>(null);
  const form = useRecoveryKeyForm();
  const { run, isRunning, errorMessage, fraction } = useRestoreBackup(path);
  const submitForm = form.handleSubmit(({ recoveryKey }) => run(recoveryKey));
  const fileSelection = useAction(async () => setPath((await documentPicker.pickFile()) ?? path));
  useDiscardGuard(form.formState.isDirty && !isRunning);

  return (
    <Screen
      title={t('backup.restore.title')}
      footer={
        <Button
          label={t('backup.restore.start')}
          isLoading={isRunning}
          isDisabled={fileSelection.isRunning}
          onPress={() => submitForm()}
        />
      }
    >
      {fraction === null ? (
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Text variant="small" color="secondary">
            {t('backup.restore.instruction')}
          </Text>
          <SettingsGroup>
            <SettingsRow
              icon={path ? 'checkmark-circle-outline' : 'folder-open-outline'}
              tone={path ? 'success' : 'info'}
              label={t(path ? 'backup.restore.fileChosen' : 'backup.restore.chooseFile')}
              detail={path ? t('backup.restore.changeFile') : undefined}
              isLoading={fileSelection.isRunning}
              onPress={fileSelection.run}
            />
          </SettingsGroup>
          <RecoveryKeyField form={form} onSubmit={submitForm} />
        </>
      ) : (
        <ProgressCard title={t('backup.restore.progress')} fraction={fraction} />
      )}
    </Screen>
  );
}
