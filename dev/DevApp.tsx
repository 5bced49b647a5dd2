import { Suspense, use, type ReactElement } from 'react';
import { App } from '../App';
// Metro resolves this per platform, so the browser never imports a native-only package.
import { prepareServices } from './prepareServices';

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
