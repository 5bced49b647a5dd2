import { screen } from '@testing-library/react-native';
import { seedUnfinishedPurchase } from '../../dev/sampleData/builders';
import { launchShop, press, typeText } from '../support/app';
import { launchCustomerStep } from '../support/customerStep';
import { seedPin, STAFF_PIN, unlockWithPin } from '../support/pin';
import { drawSignature } from '../support/signaturePad';

test('the first hand-over sets a PIN, then locks in the default applicant language', async () => {
  await launchCustomerStep(null);
  await press('Let the seller fill it in');
  await typeText('New PIN', STAFF_PIN);
  await typeText('Repeat the PIN', STAFF_PIN);

  await screen.findByLabelText('氏名');
  expect(screen.getByRole('heading', { name: 'お客様情報' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('closing the PIN setup leaves the phone unlocked', async () => {
  await launchCustomerStep(null);
  await press('Let the seller fill it in');
  await typeText('New PIN', STAFF_PIN);
  await press('Close');

  expect(await screen.findByRole('heading', { name: 'Seller and ID' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Staff' })).toBeNull();
});

test('staff return to the Customer step and see what the seller entered', async () => {
  await seedPin(await launchCustomerStep({ inputLang: 'en' }));
  await press('Let the seller fill it in');
  await typeText('Name', 'Hanako Carter');
  await press('Continue');
  await screen.findByText('Thank you');
  await unlockWithPin();

  expect(await screen.findByRole('heading', { name: 'Seller and ID' })).toBeOnTheScreen();
  expect(await screen.findByText('Hanako Carter')).toBeOnTheScreen();
});

test('after the seller signs, the Complete step stays hidden until staff unlock', async () => {
  await seedPin(
    await launchShop((context) =>
      seedUnfinishedPurchase(context, 'consenting', { customer: { inputLang: 'en' } }),
    ),
  );
  await press(/山田 花子/);
  await press('Hand to the seller to sign');
  await screen.findByRole('button', { name: 'Staff' });
  await drawSignature();
  await press('Agree and continue');
  await screen.findByText('Thank you');
  expect(screen.queryByLabelText('Step 4 of 4: Complete')).toBeNull();
  await unlockWithPin();

  expect(await screen.findByLabelText('Step 4 of 4: Complete')).toBeOnTheScreen();
});
