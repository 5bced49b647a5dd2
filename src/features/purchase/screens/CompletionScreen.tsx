import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function CompletionScreen(): ReactElement {
  return <Screen title="CompletionScreen">{null}</Screen>;
}
