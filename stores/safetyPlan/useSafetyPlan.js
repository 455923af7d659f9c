import { EMPTY_SAFETY_PLAN } from '@leeward/domain/safetyPlan';
import { useRecords } from '../recordHooks';

export function useSafetyPlan() {
  return useRecords('safetyPlans')[0] ?? EMPTY_SAFETY_PLAN;
}
