import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledValue } from '../../../components/ui/LabeledValue';
import type { CounterpartySnapshot } from '../../../types/purchase';
import { describeCounterparty } from '../rules/describeCounterparty';

interface CounterpartyValueProps {
  label: string;
  counterparty: CounterpartySnapshot;
}

/** Renders nothing when the name, occupation and age are all blank. */
export function CounterpartyValue({ label, counterparty }: CounterpartyValueProps): ReactElement | null {
  const { t } = useTranslation();
  const detail = describeCounterparty(counterparty, t);
  if (counterparty.name === '' && detail === '') return null;
  return <LabeledValue label={label} value={counterparty.name} language="ja" detail={detail} />;
}
