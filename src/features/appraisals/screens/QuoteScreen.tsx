import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function QuoteScreen(): ReactElement {
  return <Screen title="QuoteScreen">{null}</Screen>;
}
