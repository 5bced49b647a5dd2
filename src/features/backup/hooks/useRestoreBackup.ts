import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../../hooks/useAction';
import { useRuntime } from '../../../providers/RuntimeContext';
import { useToast } from '../../../providers/ToastProvider';
import type { FilePath } from '../../../services/types';
import { AppError } from '../../../utils/AppError';
import { restoreBackup } from '../format/restoreBackup';
import { useUpdateBackupState } from './useBackupState';
import { useProgress } from './useProgress';

interface RestoreAction extends Action<[recoveryKey: string]> {
  fraction: number | null;
}

export function useRestoreBackup(path: FilePath | null): RestoreAction {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const showToast = useToast();
  const updateBackupState = useUpdateBackupState();
  const { fraction, trackProgress } = useProgress();

  const action = useAction(async (recoveryKey: string) => {
    if (!path) throw new AppError('path is null: no file was picked', 'backup.restore.fileRequired');
    await trackProgress((onProgress) => restoreBackup({ database, services, path, recoveryKey, onProgress }));
    services.haptics.notify('success');
    showToast({ tone: 'success', message: t('backup.restore.finished') });
    // The key is stored only once it has decrypted the file. Without it, the next backup sets up a new one.
    await updateBackupState({
      recoveryKey,
      isKeyConfirmed: true,
      restoredAt: services.clock.now().toISOString(),
    });
    await services.files.remove(path);
  }, 'inline');

  return { ...action, fraction };
}
