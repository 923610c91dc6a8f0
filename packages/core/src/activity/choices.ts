import { conditionsFor, gearFitsSport, SPORT_OF_GEAR, type Activity, type ActivityPatch, type GearType } from '../api';

/** A value that the rules refuse, with the field to show it beside. */
export class RuleError extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

export type Choices = Pick<Activity, 'sport' | 'gearId' | 'notMyGear' | 'conditions' | 'confirmed'>;

/**
 * Applies what a rider chose for an activity, and what follows from it. `gearType` is the type of the gear that the
 * patch names, and is absent when that gear has since been deleted.
 */
export function applyChoices(current: Choices, patch: ActivityPatch, gearType?: GearType): Choices {
  if (patch.gearId && patch.notMyGear) throw new RuleError('notMyGear', 'Choose either your gear or "Not my gear"');
  if (gearType && !gearFitsSport(gearType, current.sport)) {
    throw new RuleError(
      'gearId',
      current.sport === 'ride' ? 'A ride needs a bike' : 'A snow day needs skis or a board',
    );
  }
  if (patch.conditions && !conditionsFor(current.sport).includes(patch.conditions)) {
    throw new RuleError('conditions', `Choose ${current.sport === 'ride' ? 'trail' : 'snow'} conditions`);
  }

  const { conditions = current.conditions, confirmed = current.confirmed, gearId: chosen = current.gearId } = patch;
  const notMyGear = patch.gearId ? false : (patch.notMyGear ?? current.notMyGear);
  const gearId = notMyGear ? null : chosen;
  const sport = gearType ? SPORT_OF_GEAR[gearType] : current.sport;
  if (sport === 'ride') return { sport, gearId, notMyGear, conditions, confirmed: true };

  const answered = conditions !== null && (gearId !== null || notMyGear);
  if (patch.confirmed && !answered)
    throw new RuleError('confirmed', 'Choose the gear and the snow to confirm this day');
  return { sport, gearId, notMyGear, conditions, confirmed: confirmed && answered };
}

/** A ride needs no confirming. Saving a recorded snow day confirms it; an imported one waits for the rider. */
export function firstChoices(
  given: Omit<Choices, 'confirmed'> & Pick<Activity, 'source'>,
  gearType?: GearType,
): Choices {
  const { sport, gearId, notMyGear, conditions } = given;
  const blank = { sport, gearId: null, notMyGear: false, conditions: null, confirmed: given.source === 'recorded' };
  return applyChoices(blank, { gearId, notMyGear, conditions }, gearType);
}

/** Whether an activity counts toward wear and stats. */
export const isCounted = (activity: Pick<Activity, 'confirmed' | 'duplicateOf'>): boolean =>
  activity.confirmed && activity.duplicateOf === null;

export const needsGear = (activity: Pick<Activity, 'gearId' | 'notMyGear'>): boolean =>
  activity.gearId === null && !activity.notMyGear;
