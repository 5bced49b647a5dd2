import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { waitForSheetDismissal } from '../../../components/ui/BottomSheet';
import { useAction, type Action } from '../../../hooks/useAction';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useRuntime } from '../../../providers/RuntimeContext';
import { createBackup } from '../format/createBackup';
import { useUpdateBackupState } from './useBackupState';
import { useProgress } from './useProgress';

const BACKUP_MIME_TYPE = 'application/octet-stream';

interface BackupOutcome {
  isSaved: boolean;
  missingPhotoCount: number;
}

interface BackupAction extends Action<[]> {
  fraction: number | null;
  result: BackupOutcome | null;
}

export function useCreateBackup(recoveryKey: string): BackupAction {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const confirm = useConfirm();
  const updateBackupState = useUpdateBackupState();
  const { fraction, trackProgress } = useProgress();
  const [result, setResult] = useState<BackupOutcome | null>(null);

  const action = useAction(async () => {
    setResult(null);
    const startedAt = services.clock.now().toISOString();
    const { path, missingPhotoCount } = await trackProgress((onProgress) =>
      createBackup({ database, services, recoveryKey, onProgress }),
    );
    try {
      await services.sharing.shareFile(path, BACKUP_MIME_TYPE);
      await waitForSheetDismissal();
      const isSaved = await confirm({
        title: t('backup.question.title'),
        message: t('backup.question.message'),
        confirmLabel: t('backup.question.yes'),
        cancelLabel: t('backup.question.no'),
      });
      if (isSaved) {
        await updateBackupState({ lastBackupAt: startedAt });
        services.haptics.notify('success');
      }
      setResult({ isSaved, missingPhotoCount });
    } finally {
      // On Android the receiving app may read the file after `shareFile` resolves, so it stays until the answer.
      await services.files.remove(path);
    }
  }, 'inline');

  return { ...action, fraction, result };
}
