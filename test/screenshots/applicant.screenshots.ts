import { LANGUAGE_NAMES } from '../../src/constants/languages';
import type { PreviewApp } from '../support/previewApp';
import { captureScreens } from './captureScreens';

async function setPin({ typeText, t }: PreviewApp) {
  await typeText(t('pin.setup.newPin'), '2580');
  await typeText(t('pin.setup.repeatPin'), '2580');
}

captureScreens('applicant details', async (app) => {
  const { open, press, typeText, setFaults, getText, capture, language, t } = app;
  await open('demo');
  await press(/山田 花子/);
  await press(t('quote.proceed'));
  await press(t('applicant.handOver.details'));
  await typeText(t('pin.setup.newPin'), '25');
  await capture('applicant-pin-setup');
  await setPin(app);
  await press(LANGUAGE_NAMES[language], 'radio');
  await capture('applicant-details');
  await press(new RegExp(t('applicant.quote')));
  await capture('applicant-quote');
  await press(t('common.close'));
  await typeText(t('terms.field.name'), '');
  await press(t('common.continue'));
  await capture('applicant-details-error');
  await typeText(t('terms.field.name'), '山田 花子');
  await press(t('common.continue'));
  await capture('applicant-finished');

  await press(t('applicant.staff'));
  for (let index = 0; index < 2; index++) {
    await typeText(t('pin.label'), '0000');
    await getText(t('pin.incorrect')).waitFor();
  }
  await capture('applicant-pin-incorrect');
  await typeText(t('pin.label'), '0000');
  await capture('applicant-pin-delay');
  await setFaults({ isScreenLockDisabled: true });
  await press(t('pin.forgot'));
  await press(t('pin.reset.startDelay'));
  await capture('applicant-pin-reset-delay');
  await press(t('common.back'));
  await setFaults({ isScreenLockDisabled: false });
  await press(t('pin.forgot'));
  await capture('applicant-pin-reset-screen-lock');
});

captureScreens('applicant consent', async (app) => {
  const { open, press, typeText, getText, capture, t } = app;
  await open('demo');
  await getText(t('terms.transactionStatus.consenting')).click();
  await press(t('applicant.handOver.consent'));
  await setPin(app);
  await app.getControl(t('applicant.staff')).waitFor();
  await capture('applicant-consent');
  await press(t('applicant.staff'));
  await typeText(t('pin.label'), '2580');
  await app.getControl(t('consent.skip')).waitFor();
});
