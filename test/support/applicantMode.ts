import { screen, waitFor } from '@testing-library/react-native';
import { seedAppraisal, seedShop } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { getTranslator } from '../../src/i18n';
import { loadSettingsStore, type ApplicantLock } from '../../src/store/settingsStore';
import { launchApp } from './app';
import { seedPin } from './pin';
import { createTestDevice } from './testDevice';

interface LockOptions extends Partial<Omit<ApplicantLock, 'appraisalId'>> {
  /** Returns the id of the appraisal that the seller sees. */
  seed?: (context: WriteContext) => Promise<string>;
}

/** Launches a device that has the staff PIN and is already in applicant mode. */
export async function launchLocked({
  step = 'details',
  language = 'en',
  seed = (context) => seedAppraisal(context, { isQuoted: true }),
}: LockOptions = {}) {
  const device = await createTestDevice();
  const appraisalId = await device.database.write(async (context) => {
    await seedShop(context);
    return seed(context);
  });
  await seedPin(device);
  const settingsStore = await loadSettingsStore(device.services);
  await settingsStore.getState().updateSettings({ applicantLock: { step, appraisalId, language } });
  await launchApp(device);
  await waitFor(() =>
    expect(screen.queryByLabelText(getTranslator(language)('common.loading'))).not.toBeOnTheScreen(),
  );
  return { device, appraisalId };
}
