import type { ImportPlan } from './api';

export function countInvitations(plan: ImportPlan): number {
  return plan.rows.filter(row => row.action === 'invite').length;
}

/** Whether the file has no problem and adds at least one unit or resident. */
export function canApplyImport(plan: ImportPlan): boolean {
  return (
    plan.problems.length === 0 &&
    plan.newUnits.length + countInvitations(plan) > 0
  );
}
