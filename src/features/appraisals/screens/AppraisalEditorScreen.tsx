import type { ReactElement } from 'react';
import { Screen } from '../../../components/layout/Screen';

export function AppraisalEditorScreen(): ReactElement {
  return <Screen title="AppraisalEditorScreen">{null}</Screen>;
}
