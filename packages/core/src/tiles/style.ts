import { mapColors } from '../look';

export interface Paint {
  color: string;
  /** The stroke width in points at zoom 14. A paint without one is a fill. */
  width?: number;
  /** Dash and gap lengths in points. */
  dash?: [number, number];
  /** The distance in points between dots on the line, which stand for a lift's towers. */
  dotSpacing?: number;
  minLevel?: number;
}

/** In drawing order. */
export const PAINTS = {
  reserve: { color: mapColors.meadow },
  urban: { color: mapColors.urban },
  meadow: { color: mapColors.meadow },
  forest: { color: mapColors.forest },
  rock: { color: mapColors.rock },
  glacier: { color: mapColors.glacier },
  piste: { color: mapColors.piste, width: 5 },
  contour: { color: mapColors.contour, width: 0.8 },
  indexContour: { color: mapColors.indexContour, width: 1.1 },
  stream: { color: mapColors.water, width: 1, minLevel: 12 },
  river: { color: mapColors.water, width: 2.2 },
  lake: { color: mapColors.lake },
  building: { color: mapColors.building, minLevel: 13 },
  boundary: { color: mapColors.boundary, width: 1.6, dash: [5, 3] },
  path: { color: mapColors.path, width: 0.9, dash: [3, 2.5], minLevel: 12 },
  railway: { color: mapColors.minorRoad, width: 1.2, dash: [7, 3], minLevel: 10 },
  minorRoad: { color: mapColors.minorRoad, width: 1.2, minLevel: 12 },
  majorRoad: { color: mapColors.majorRoad, width: 2.2 },
  highway: { color: mapColors.majorRoad, width: 3 },
  lift: { color: mapColors.lift, width: 0.9, dotSpacing: 16 },
} satisfies Record<string, Paint>;

export type PaintName = keyof typeof PAINTS;

/** Strokes thin out as the map zooms out and thicken as it zooms in. */
export const getStrokeScale = (zoom: number): number => Math.max(0.45, 1.25 ** (zoom - 14));

/** For one source layer, the paint of each feature `kind`. The key `*` matches every other kind. */
type PaintByKind = Map<string, PaintName>;

const mapKinds = (kindsByPaint: Partial<Record<PaintName, string>>): PaintByKind =>
  new Map(
    Object.entries(kindsByPaint).flatMap(([paint, kinds]) =>
      kinds.split(' ').map((kind) => [kind, paint as PaintName]),
    ),
  );

const LAND_PAINTS = mapKinds({
  reserve: 'nature_reserve national_park protected_area',
  urban: 'residential commercial industrial retail urban_area school university hospital railway aerodrome',
  meadow: 'meadow grass grassland scrub heath farmland orchard vineyard wetland allotments cemetery pitch garden',
  forest: 'forest wood park golf_course recreation_ground',
  rock: 'bare_rock scree barren sand beach quarry',
  glacier: 'glacier',
});

/** By layer of the Protomaps basemap v4 schema. */
export const POLYGON_PAINTS = new Map<string, PaintByKind>([
  ['landcover', LAND_PAINTS],
  ['landuse', LAND_PAINTS],
  ['water', mapKinds({ lake: '*' })],
  ['buildings', mapKinds({ building: '*' })],
]);

/** By layer of the Protomaps basemap v4 schema, and of an outdoor overlay's `contours`, `lifts` and `pistes`. */
export const LINE_PAINTS = new Map<string, PaintByKind>([
  ['water', mapKinds({ river: 'river canal', stream: 'stream' })],
  ['boundaries', mapKinds({ boundary: 'country' })],
  [
    'roads',
    mapKinds({
      highway: 'highway',
      majorRoad: 'major_road',
      minorRoad: 'minor_road',
      path: 'path',
      railway: 'rail',
      lift: 'aerialway',
    }),
  ],
  ['contours', mapKinds({ indexContour: 'index', contour: '*' })],
  ['lifts', mapKinds({ lift: '*' })],
  ['pistes', mapKinds({ piste: '*' })],
]);
