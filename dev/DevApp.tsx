import { Suspense, use, type ReactElement } from 'react';
import { App } from '../App';
import type { Services } from '../src/services/types';
import { seedScenario } from './sampleData/scenarios';
import { createBrowserServices } from './standIns/browserServices';
import type { Faults } from './standIns/faults';

/** `?scenario=demo` seeds sample data, and `?faults={…}` sets the initial fault switches. */
async function prepareBrowserServices(): Promise<Services> {
  const parameters = new URLSearchParams(window.location.search);
  const faults: Faults = {};
  const services = createBrowserServices(faults);
  const scenarioName = parameters.get('scenario');
  if (scenarioName) await seedScenario(services, scenarioName);
  Object.assign(faults, JSON.parse(parameters.get('faults') ?? '{}'));
  Object.assign(window, { mekiki: { faults } });
  return services;
}

const servicesPromise = prepareBrowserServices();

function PreparedApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

export function DevApp(): ReactElement {
  return (
    <Suspense>
      <PreparedApp />
    </Suspense>
  );
}
