import { openKeySetup, submitRecoveryKey, submitRestore } from '../support/backupFlow';
import { captureScreens } from './captureScreens';
import { pauseFileAccess } from './pauseFileAccess';

const SAMPLE_KEY = 'ABCD-EFGH-JKMN-PQRS-TVWX-YZ01-2345';
const TWO_DAYS_MS = 48 * 3_600_000;

captureScreens('backup', async (app) => {
  const { page, open, press, getText, capture, t } = app;
  await open('vietnamesePurchase');
  await page.clock.setSystemTime(Date.now() + TWO_DAYS_MS);
  await press(t('common.tabs.settings'), 'tab');
  await press(t('common.tabs.appraisals'), 'tab');
  await capture('backup-reminder');
  const recoveryKey = await openKeySetup(app);
  await capture('backup-key');
  await press(t('backup.key.recorded'));
  await submitRecoveryKey(app, SAMPLE_KEY);
  await capture('backup-key-mismatch');
  await submitRecoveryKey(app, recoveryKey);
  await app.getControl(t('backup.start')).waitFor();
  await capture('backup-never');
  const resumeFileAccess = await pauseFileAccess(page);
  await press(t('backup.start'));
  await getText(t('backup.progress')).waitFor();
  await capture('backup-progress');
  await resumeFileAccess();
  await getText(t('backup.question.title')).waitFor();
  await capture('backup-question');
  await press(t('backup.question.yes'));
  await getText(t('backup.saved')).waitFor();
  await capture('backup-saved');
  await getText(t('backup.key.show')).click();
  await capture('backup-key-sheet');
});

captureScreens('restore', async (app) => {
  await app.open();
  await app.press(app.t('backup.restore.title'));
  await app.capture('backup-restore');
  await submitRestore(app, { name: 'notes.txt', bytes: Buffer.alloc(200) }, SAMPLE_KEY);
  await app.getText(app.t('backupErrors.notBackup')).waitFor();
  await app.capture('backup-restore-refused');
  await pauseFileAccess(app.page);
  await app.press(app.t('backup.restore.start'));
  await app.getText(app.t('backup.restore.progress')).waitFor();
  await app.capture('backup-restore-progress');
});
