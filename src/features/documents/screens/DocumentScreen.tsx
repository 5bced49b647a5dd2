import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function DocumentScreen(): ReactElement {
  return <Screen title="Document">{null}</Screen>;
}
