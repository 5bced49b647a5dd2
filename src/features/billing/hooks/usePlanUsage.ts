import type { UseQueryResult } from '@tanstack/react-query';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getPlanUsage, type PlanUsage } from '../../appraisals/repository/freeLimitRepository';

export function usePlanUsage(): UseQueryResult<PlanUsage> {
  return useDatabaseQuery(['planUsage'], getPlanUsage);
}
