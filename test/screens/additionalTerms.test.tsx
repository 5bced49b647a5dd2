import { screen } from '@testing-library/react-native';
import { seedPurchase } from '../../dev/sampleData/builders';
import { getPurchase } from '../../src/db/purchases';
import { installations } from '../../src/db/schema';
import { renderConsentDocument } from '../../src/features/documents/rules/consentDocument';
import { getShop, updateShop } from '../../src/features/settings/repository/shopRepository';
import { launchShop, press, typeText } from '../support/app';

const ROW_LABEL = 'Additional consent terms';
const FIELD_LABEL = 'Terms for this language';

async function openTerms(seed?: Parameters<typeof launchShop>[0]) {
  const device = await launchShop(seed);
  await press('Settings', 'tab');
  await press(ROW_LABEL);
  await screen.findByLabelText(FIELD_LABEL);
  return device;
}

async function saveTerms() {
  await press('Save');
  await screen.findByText('Saved');
}

test('terms are saved per language, and a cleared language is removed', async () => {
  const { database } = await openTerms((context) => updateShop(context, { additionalTerms: { vi: 'Cũ' } }));
  await typeText(FIELD_LABEL, ' 付属品は返却しません。 ');
  await press('English', 'radio');
  await typeText(FIELD_LABEL, 'Accessories are not returned.');
  await press('Tiếng Việt', 'radio');
  await typeText(FIELD_LABEL, ' ');
  await saveTerms();

  expect((await getShop(database.reader)).additionalTerms).toEqual({
    ja: '付属品は返却しません。',
    en: 'Accessories are not returned.',
  });
});

test('the preview shows the standard clauses and the unsaved terms in the selected language', async () => {
  await openTerms();
  await press('English', 'radio');
  await typeText(FIELD_LABEL, 'Accessories are not returned.');

  await screen.findByText('Accessories are not returned.');
  expect(screen.getByText(/neither stolen nor counterfeit/)).toBeOnTheScreen();
  expect(screen.getByText(/^No terms in 日本語/)).toBeOnTheScreen();
});

test('Save switches to the language whose text is too long', async () => {
  await openTerms();
  await typeText(FIELD_LABEL, 'あ'.repeat(2001));
  await press('English', 'radio');
  await press('Save');

  expect(await screen.findByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
});

test('leaving with unsaved terms asks first', async () => {
  await openTerms();
  await typeText(FIELD_LABEL, '特約');
  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('each consent form keeps the terms that were agreed', async () => {
  let earlierId = '';
  const { database } = await openTerms(async (context) => {
    await updateShop(context, { additionalTerms: { ja: '旧特約' } });
    earlierId = await seedPurchase(context);
  });
  await typeText(FIELD_LABEL, '新特約');
  await saveTerms();
  const laterId = await database.write(seedPurchase);
  const readTerms = async (id: string) =>
    renderConsentDocument(await getPurchase(database.reader, id)).html.match(/[旧新]特約/g);

  expect(await readTerms(earlierId)).toEqual(['旧特約']);
  expect(await readTerms(laterId)).toEqual(['新特約']);
});

test('a child device has no row for the terms', async () => {
  await launchShop(({ db }) => db.update(installations).set({ deviceRole: 'child' }));
  await press('Settings', 'tab');
  await screen.findByText('Interface language');

  expect(screen.queryByText(ROW_LABEL)).not.toBeOnTheScreen();
});
