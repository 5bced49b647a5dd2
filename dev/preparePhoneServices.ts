import { createExpoServices } from '../src/services/expo/createExpoServices';
import type { Services } from '../src/services/types';
import { seedScenario } from './sampleData/scenarios';
import { createFakeBilling, createScenarioAccount } from './standIns/fakeBilling';

/** On a phone: the real adapters, except for billing. `EXPO_PUBLIC_SCENARIO=demo` seeds sample data. */
export async function preparePhoneServices(): Promise<Services> {
  const scenarioName = process.env.EXPO_PUBLIC_SCENARIO;
  const billing = createFakeBilling({}, createScenarioAccount(scenarioName));
  const services = { ...createExpoServices(), billing };
  if (scenarioName) await seedScenario(services, scenarioName);
  return services;
}
