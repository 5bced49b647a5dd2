import { receiveSharedFile } from './pdf';
import type { PreviewApp } from './previewApp';

/** Opens the key setup from the tabs, and returns the displayed key. */
export async function openKeySetup({ page, press, getText, t }: PreviewApp) {
  await press(t('common.tabs.settings'), 'tab');
  await getText(t('backup.never')).click();
  return page.getByTestId('recovery-key').innerText();
}

export async function submitRecoveryKey({ typeText, press, t }: PreviewApp, recoveryKey: string) {
  await typeText(t('backup.key.label'), recoveryKey);
  await press(t('backup.key.confirm'));
}

export function downloadBackup({ page, press, t }: PreviewApp) {
  return receiveSharedFile(page, () => press(t('backup.start')));
}

export async function submitRestore(
  app: PreviewApp,
  file: { name: string; bytes: Buffer },
  recoveryKey: string,
) {
  const { page, press, typeText, getText, t } = app;
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(t('backup.restore.chooseFile')),
  ]);
  await chooser.setFiles({ name: file.name, mimeType: 'application/octet-stream', buffer: file.bytes });
  await getText(t('backup.restore.fileChosen')).waitFor();
  await typeText(t('backup.key.label'), recoveryKey);
  await press(t('backup.restore.start'));
}
