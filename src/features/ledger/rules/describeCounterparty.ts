import type { TFunction } from 'i18next';
import type { CounterpartySnapshot } from '../../../types/purchase';
import { formatOccupation } from '../../../utils/occupation';
import { UNKNOWN_AGE } from './disposalRules';

export function joinDetails(...details: string[]): string {
  return details.filter(Boolean).join(' · ');
}

/** The occupation and age, without either one that was left blank. */
export function describeCounterparty({ occupation, age }: CounterpartySnapshot, t: TFunction): string {
  return joinDetails(formatOccupation(occupation, t), age === UNKNOWN_AGE ? '' : t('common.age', { age }));
}
