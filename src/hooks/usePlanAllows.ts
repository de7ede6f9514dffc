import { tierAllows, type PlanNeed } from '../core/plans/tiers';
import { useAppSelector } from '../redux/store';

export function usePlanAllows(need: PlanNeed): boolean {
  return useAppSelector(state => tierAllows(state.plan.entitlement.tier, need));
}
