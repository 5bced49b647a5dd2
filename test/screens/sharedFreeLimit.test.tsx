import { screen } from '@testing-library/react-native';
import { FREE_APPRAISAL_LIMIT } from '../../src/constants/limits';
import type { ShopApi } from '../../src/services/api/shopApi';
import { press } from '../support/app';
import { launchPairedApp } from '../support/pairedApp';

/** Stubs the request, because a pull of real appraisals would race with the tap. */
async function startAppraisalOnChild(getEntitlementCount: ShopApi['getEntitlementCount']) {
  const { engine } = await launchPairedApp('child');
  jest.spyOn(engine, 'request').mockImplementation((call) => call({ getEntitlementCount } as ShopApi));
  await press('New appraisal');
}

test('appraisals that a child has not pulled yet count toward the free limit', async () => {
  await startAppraisalOnChild(async () => FREE_APPRAISAL_LIMIT);

  expect(await screen.findByText('Keep buying with Pro')).toBeOnTheScreen();
});

test.each<[string, ShopApi['getEntitlementCount']]>([
  ['is below the limit', async () => FREE_APPRAISAL_LIMIT - 1],
  ['fails', () => Promise.reject(new Error('Network Error'))],
  ['times out', () => new Promise(() => {})],
])('the editor opens when the server’s count %s', async (_outcome, getEntitlementCount) => {
  await startAppraisalOnChild(getEntitlementCount);

  expect(await screen.findByLabelText('Item name')).toBeOnTheScreen();
});
