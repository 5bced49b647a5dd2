import { savePin } from '../../src/features/applicant/repository/pinRepository';
import { press, typeText } from './app';
import type { TestDevice } from './testDevice';

export const STAFF_PIN = '2580';

export function seedPin(device: TestDevice, pin = STAFF_PIN) {
  return savePin(device.services, pin);
}

/** Opens the PIN prompt of applicant mode and enters `pin`. The staff language must be English. */
export async function unlockWithPin(pin = STAFF_PIN) {
  await press('Staff');
  await typeText('Staff PIN', pin);
}
