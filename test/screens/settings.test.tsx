import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_SHOP, seedAppraisal } from '../../dev/sampleData/builders';
import { installations } from '../../src/db/schema';
import { verifyPin } from '../../src/features/applicant/repository/pinRepository';
import { getShop, updateShop } from '../../src/features/settings/repository/shopRepository';
import { getTranslator } from '../../src/i18n';
import { describeError } from '../../src/utils/describeError';
import { launchShop, press, restartApp, typeText } from '../support/app';
import { seedPin, STAFF_PIN } from '../support/pin';

async function openSettings(...parameters: Parameters<typeof launchShop>) {
  const device = await launchShop(...parameters);
  await press('Settings', 'tab');
  await screen.findByText('Interface language');
  return device;
}

const openChildSettings = () =>
  openSettings(({ db }) => db.update(installations).set({ deviceRole: 'child' }));
const findRow = (name: string, text: string) => screen.findByRole('button', { name, value: { text } });

async function selectLanguage(rowLabel: string, languageName: string) {
  await press(rowLabel);
  await press(languageName, 'radio');
}

async function enterCurrentPin(pin: string) {
  await screen.findByText('Staff only');
  fireEvent.changeText(screen.getAllByLabelText('Staff PIN').at(-1)!, pin);
}

async function enterNewPin(pin: string) {
  await typeText('New PIN', pin);
  await typeText('Repeat the PIN', pin);
  await screen.findByText('Staff PIN saved');
}

describe('languages', () => {
  test('the three languages are independent and survive a restart', async () => {
    const device = await openSettings();
    const t = getTranslator('ja');
    await selectLanguage('Document language', 'Tiếng Việt');
    await findRow('Document language', 'Tiếng Việt');
    await selectLanguage('Default applicant language', '简体中文');
    await findRow('Default applicant language', '简体中文');
    await selectLanguage('Interface language', '日本語');
    await findRow(t('settings.interfaceLanguage.label'), '日本語');

    await restartApp(device);
    await press(t('common.tabs.settings'), 'tab');

    expect(await findRow(t('settings.interfaceLanguage.label'), '日本語')).toBeOnTheScreen();
    expect(await findRow(t('terms.field.documentLanguage'), 'Tiếng Việt')).toBeOnTheScreen();
    expect(await findRow(t('settings.applicantLanguage.label'), '简体中文')).toBeOnTheScreen();
  });

  test('a failed save shows an error and keeps the previous language selected', async () => {
    const device = await openSettings();
    const error = new Error('Write failed');
    jest.spyOn(device.services.settingsStorage, 'setItem').mockRejectedValue(error);
    await selectLanguage('Interface language', '日本語');
    await screen.findByText(describeError(error, getTranslator('en')));
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });
});

describe('shop profile', () => {
  test('a save writes only the edited fields', async () => {
    const device = await openSettings();
    await press('Shop profile');
    await typeText('Shop name', 'めきき堂');
    await device.database.write((context) => updateShop(context, { address: '大阪市北区0-1' }));
    await press('Save');
    await screen.findByText('めきき堂');
    expect(await getShop(device.database.reader)).toMatchObject({
      ...SAMPLE_SHOP,
      name: 'めきき堂',
      address: '大阪市北区0-1',
    });
  });

  test('an empty name is refused', async () => {
    const device = await openSettings();
    await press('Shop profile');
    await typeText('Shop name', '');
    await press('Save');
    await screen.findByText('Enter the shop name');
    expect((await getShop(device.database.reader)).name).toBe(SAMPLE_SHOP.name);
  });

  test('leaving with unsaved input asks for confirmation', async () => {
    await openSettings();
    await press('Shop profile');
    await typeText('Shop name', 'めきき堂');
    await press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('child device', () => {
  test('the shop profile is read-only', async () => {
    await openChildSettings();
    await press('Shop profile');
    await screen.findByText('The shop profile is edited on the parent device.');
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('the document language and Restore purchases are unavailable', async () => {
    await openChildSettings();
    expect(screen.queryByRole('button', { name: 'Document language' })).not.toBeOnTheScreen();
    expect(screen.queryByText('Restore purchases')).not.toBeOnTheScreen();
  });
});

describe('staff PIN', () => {
  test('the first PIN is set without a prompt', async () => {
    const device = await openSettings();
    await press('Staff PIN');
    await enterNewPin('1357');
    await findRow('Staff PIN', 'Set · Tap to change');
    expect(await verifyPin(device.services, '1357')).toBe(true);
  });

  test('an incorrect current PIN does not open the setup form', async () => {
    await seedPin(await openSettings());
    await press('Staff PIN');
    await enterCurrentPin('0000');
    await screen.findByText('That PIN is incorrect');
    expect(screen.queryByLabelText('New PIN')).not.toBeOnTheScreen();
  });

  test('the PIN changes after the current one is entered', async () => {
    const device = await openSettings();
    await seedPin(device);
    await press('Staff PIN');
    await enterCurrentPin(STAFF_PIN);
    await enterNewPin('1357');
    expect(await verifyPin(device.services, '1357')).toBe(true);
  });
});

describe('plan', () => {
  test('the free plan shows its usage and opens the Paywall', async () => {
    await openSettings((context) => seedAppraisal(context));
    await findRow('Free plan', '1/10 used');
    await press('Free plan');
    expect(
      await screen.findByRole('heading', { name: getTranslator('en')('billing.title') }),
    ).toBeOnTheScreen();
  });

  test('Restore purchases activates the Pro plan of the store account', async () => {
    const device = await openSettings();
    await findRow('Free plan', '0/10 used');
    device.storeAccount.pro = true;
    await press('Restore purchases');
    await screen.findByText(getTranslator('en')('billing.restored'));
    expect(await findRow('Pro plan', 'Unlimited appraisals')).toBeOnTheScreen();
  });

  test('Restore purchases keeps the cached plan when the store is unreachable', async () => {
    const device = await openSettings(undefined, { pro: true });
    device.faults.storeFailure = 'unreachable';
    await press('Restore purchases');
    await screen.findByText(/Couldn’t reach the store/);
    expect(await findRow('Pro plan', 'Unlimited appraisals')).toBeOnTheScreen();
  });

  test('the Pro plan shows no limit', async () => {
    await openSettings(undefined, { pro: true });
    expect(await findRow('Pro plan', 'Unlimited appraisals')).toBeOnTheScreen();
  });
});

test('About shows the version and privacy statement, and opens the licenses', async () => {
  await openSettings();
  await press('About Mekiki');
  await screen.findByText(/collects no user data/);
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  await press('Open-source licenses');
  expect(await screen.findByText(/Montserrat.* Project Authors/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('@expo-google-fonts/montserrat'));
  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
