import { needsGear } from '@bikeskilog/core/activity';
import type { Activity } from '@bikeskilog/core/api';
import type { GearChoice, LastServicePlan } from '@bikeskilog/core/wear';
import type { Account } from '../account';
import { editActivities } from './activities';
import { editPart } from './parts';
import { addServiceRecord } from './serviceRecords';

export async function applyLastServicePlan(account: Account, plan: LastServicePlan): Promise<void> {
  for (const { part, fittedAt } of plan.fittings) await editPart(account, part, { fittedAt });
  for (const service of plan.services) {
    await addServiceRecord(account, { ...service, id: account.newId(), gearId: plan.wear.gear.id, note: '' });
  }
}

export interface Review {
  /** Every activity under review. */
  activities: readonly Activity[];
  groups: { choice: GearChoice; activities: Activity[] }[];
  plans: LastServicePlan[];
}

/** Queues the last services first, so that an interruption never leaves the whole history on the current parts. */
export async function completeReview(account: Account, { activities, groups, plans }: Review): Promise<void> {
  for (const plan of plans) await applyLastServicePlan(account, plan);

  const assignedGroups = groups.filter(({ choice }) => !needsGear(choice));
  for (const group of assignedGroups) {
    await editActivities(account, group.activities, { ...group.choice, inReview: false });
  }
  const assigned = new Set(assignedGroups.flatMap((group) => group.activities));
  const unassigned = activities.filter((activity) => !assigned.has(activity));
  await editActivities(account, unassigned, { inReview: false });
}
