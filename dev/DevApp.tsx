import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import type { Services } from '../src/services/types';

/** Each side is imported on demand, because some native packages throw when a browser imports them. */
async function prepareServices(): Promise<Services> {
  if (Platform.OS === 'web') return (await import('./preparePreviewServices')).preparePreviewServices();
  return (await import('./preparePhoneServices')).preparePhoneServices();
}

const servicesPromise = prepareServices();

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
