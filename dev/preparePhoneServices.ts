import { createExpoServices } from '../src/services/expo/createExpoServices';
import type { Services } from '../src/services/types';
import { seedScenario } from './sampleData/scenarios';

/** On a phone: the real adapters. `EXPO_PUBLIC_SCENARIO=demo` seeds sample data. */
export async function preparePhoneServices(): Promise<Services> {
  const services = createExpoServices();
  const scenarioName = process.env.EXPO_PUBLIC_SCENARIO;
  if (scenarioName) await seedScenario(services, scenarioName);
  return services;
}
