import type { Conditions, Gear, GearType, Part, PartStatus, Source, Sport, StandardPartKind, Suspension } from '../api';

export const GEAR_TYPE_LABELS: Record<GearType, string> = { bike: 'Bike', skis: 'Skis', snowboard: 'Snowboard' };

export const SUSPENSION_LABELS: Record<Suspension, string> = {
  rigid: 'Rigid',
  hardtail: 'Hardtail',
  full: 'Full suspension',
};

export const SPORT_LABELS: Record<Sport, string> = { ride: 'Ride', ski: 'Ski day', snowboard: 'Snowboard day' };

export const STATUS_LABELS: Record<PartStatus, string> = { ok: 'OK', soon: 'Soon', due: 'Due' };

export const CONDITIONS_LABELS: Record<Conditions, string> = {
  dry: 'Dry',
  hero: 'Perfect dirt',
  wet: 'Wet',
  mud: 'Mud',
  powder: 'Powder',
  packed: 'Packed',
  ice: 'Ice',
};

export const SOURCE_LABELS: Record<Source, string> = {
  recorded: 'Bike Ski Log',
  garmin: 'Garmin',
  wahoo: 'Wahoo',
  karoo: 'Karoo',
  rwgps: 'Ride with GPS',
  health: 'Apple Health',
  strava: 'Strava',
  file: 'File',
};

export const PART_LABELS: Record<StandardPartKind, string> = {
  chain: 'Chain',
  cassette: 'Cassette',
  brakePads: 'Brake pads',
  forkLowerService: 'Fork lower service',
  shockAirCan: 'Shock air can',
  tires: 'Tires',
  wax: 'Wax',
  edges: 'Edges',
};

export const partLabel = (part: Pick<Part, 'kind' | 'name'>): string =>
  part.kind === 'custom' ? (part.name ?? 'Custom part') : PART_LABELS[part.kind];

/** "Full suspension", "Skis" */
export const gearKindLabel = (gear: Pick<Gear, 'type' | 'suspension'>): string =>
  gear.suspension ? SUSPENSION_LABELS[gear.suspension] : GEAR_TYPE_LABELS[gear.type];
