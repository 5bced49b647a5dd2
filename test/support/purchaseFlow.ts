import { screen } from '@testing-library/react-native';
import { press, typeText } from './app';

/** Goes from the Quote screen of an appraisal with a customer to the Consent step. */
export async function proceedToConsent() {
  await press('Proceed to customer');
  await typeText('Last 4 characters of the ID number', '0412');
  await typeText('Verified by', 'Sato');
  await press('Continue');
  await screen.findByText('Terms of sale');
}

/** Goes from the Consent step to the detail of the completed purchase. */
export async function completeWithoutSignature() {
  await press('Skip signature');
  await press('Verbal consent');
  await press('Complete');
  await screen.findByText('Purchase completed');
}
