import type { Services } from '../src/services/types';
import { seedScenario } from './sampleData/scenarios';
import { createBrowserServices } from './standIns/browserServices';
import { createScenarioAccount } from './standIns/fakeBilling';
import type { Faults } from './standIns/faults';

/** In the browser: stand-ins. `?scenario=demo` seeds sample data, and `?faults={…}` sets the fault switches. */
export async function preparePreviewServices(): Promise<Services> {
  const parameters = new URLSearchParams(window.location.search);
  const faults: Faults = {};
  const scenarioName = parameters.get('scenario');
  const services = createBrowserServices(faults, createScenarioAccount(scenarioName));
  if (scenarioName) await seedScenario(services, scenarioName);
  Object.assign(faults, JSON.parse(parameters.get('faults') ?? '{}'));
  Object.assign(window, { mekiki: { faults } });
  return services;
}
