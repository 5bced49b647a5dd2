import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { seedShop } from '../../dev/sampleData/builders';
import type { WriteContext } from '../../src/db/database';
import { createTestDevice, type TestDevice } from './testDevice';

/** Renders the whole app on `device`, and waits for its first screen. */
export async function launchApp(device: TestDevice) {
  render(<App services={device.services} />);
  await screen.findAllByRole('heading');
}

/** Ends the app and launches it again with the same storage. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await launchApp(device);
}

/** Creates an onboarded parent, runs `seed` on it and launches the app. */
export async function launchShop(
  seed?: (context: WriteContext) => Promise<unknown>,
  options: { pro?: boolean; now?: string; locale?: string } = {},
) {
  const device = await createTestDevice(options);
  await device.database.write(async (context) => {
    await seedShop(context, { pro: options.pro });
    await seed?.(context);
  });
  await launchApp(device);
  return device;
}

/** Presses the last control named `name`, which is the one in an open sheet when there are several. */
export async function press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button') {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1)!);
  fireEvent.press(control);
}

export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}

export async function selectOption(label: string, optionLabel: string) {
  fireEvent.press(await screen.findByLabelText(label));
  fireEvent.press(await screen.findByTestId(optionLabel));
}
