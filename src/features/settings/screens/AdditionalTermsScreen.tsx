import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function AdditionalTermsScreen(): ReactElement {
  return <Screen title="AdditionalTerms">{null}</Screen>;
}
