import type { Gear, Part, StandardPartKind } from '../api';

export const DEFAULT_INTERVAL_HOURS: Record<StandardPartKind, number> = {
  chain: 60,
  cassette: 200,
  brakePads: 40,
  forkLowerService: 50,
  shockAirCan: 50,
  tires: 100,
  wax: 12,
  edges: 20,
};

type Build = Pick<Gear, 'type' | 'suspension'>;

export function standardKinds({ type, suspension }: Build): StandardPartKind[] {
  if (type !== 'bike') return ['wax', 'edges'];
  const kinds: StandardPartKind[] = ['chain', 'cassette', 'brakePads', 'tires'];
  if (suspension !== 'rigid') kinds.push('forkLowerService');
  if (suspension === 'full') kinds.push('shockAirCan');
  return kinds;
}

export const standardPartId = (gearId: string, kind: StandardPartKind): string => `${gearId}.${kind}`;

/** The parts that gear of this build has. Those that came with it start at its hours; later ones start new. */
export function standardParts(
  gear: Build & Pick<Gear, 'id' | 'startingHours'>,
  fittedAt: string | null = null,
): Part[] {
  return standardKinds(gear).map((kind) => ({
    id: standardPartId(gear.id, kind),
    gearId: gear.id,
    kind,
    name: null,
    intervalHours: DEFAULT_INTERVAL_HOURS[kind],
    wearsOn: kind === 'chain' || kind === 'cassette' ? 'pedaling' : 'riding',
    startingHours: fittedAt ? 0 : gear.startingHours,
    fittedAt,
    enabled: true,
  }));
}

/** False for a part that a change of suspension type has hidden. Its history stays. */
export const isFitted = (part: Pick<Part, 'kind'>, gear: Build): boolean =>
  part.kind === 'custom' || standardKinds(gear).includes(part.kind);

/** True for a part that still has the gear's `startingHours`, and therefore follows an edit of that value. */
export const inheritsStartingHours = (part: Part, gear: Pick<Gear, 'id' | 'startingHours'>): boolean =>
  part.gearId === gear.id && part.kind !== 'custom' && !part.fittedAt && part.startingHours === gear.startingHours;
