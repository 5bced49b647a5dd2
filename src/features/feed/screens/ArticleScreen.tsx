import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function ArticleScreen(): ReactElement {
  return <Screen title="Article">{null}</Screen>;
}
