import { z } from 'zod';
import { nameField } from '@bikeskilog/core/api';
import { distanceM, type LatLon } from '@bikeskilog/core/geo';
import {
  encodeTrailGeometry,
  MATCH_RADIUS_M,
  MAX_TRAIL_LENGTH_M,
  MIN_TRAIL_LENGTH_M,
  type TrailGeometry,
} from '@bikeskilog/core/trails';

const MAX_REPORTED_ERRORS = 20;

export interface SharedTrailInput extends TrailGeometry {
  name: string;
  featureId: string | null;
}

function createDegreesSchema(axis: string, limit: number) {
  const formatError = ({ input }: { input?: unknown }) =>
    `expected a WGS 84 ${axis} from -${limit} to ${limit}, got ${JSON.stringify(input)}`;
  const options = { error: formatError };
  return z.number(options).min(-limit, options).max(limit, options);
}

const positionSchema = z
  .tuple([createDegreesSchema('longitude', 180), createDegreesSchema('latitude', 90)], z.unknown())
  .transform(([lon, lat]): LatLon => ({ lat, lon }));
const lineSchema = z.array(positionSchema).min(2, 'expected at least 2 positions');
const featureIdSchema = z.union([z.string(), z.number()], 'expected a string or a number').nullish();

const nameSchema = z
  .string('expected the trail name as a string')
  .normalize()
  .transform((name) => name.replace(/\s+/g, ' '))
  .pipe(nameField);

const featureSchema = z.object({
  id: featureIdSchema,
  properties: z.object({ id: featureIdSchema, name: nameSchema }, 'expected an object with a "name"'),
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({ type: z.literal('LineString'), coordinates: lineSchema.transform((line) => [line]) }),
      z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
    ],
    'expected a LineString or a MultiLineString',
  ),
});

const documentSchema = z.union([
  z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) }).transform((file) => file.features),
  z.looseObject({ type: z.literal('Feature') }).transform((feature) => [feature]),
]);

function parseFeature(feature: unknown): SharedTrailInput {
  const result = featureSchema.safeParse(feature);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(path.length > 0 ? `${path.join('.')}: ${message}` : message);
  }
  const { id, properties, geometry } = result.data;
  const lines = geometry.coordinates;
  for (let index = 1; index < lines.length; index++) {
    if (distanceM(lines[index - 1].at(-1)!, lines[index][0]) > MATCH_RADIUS_M) {
      throw new Error(`line ${index + 1} of the MultiLineString does not start where line ${index} ends`);
    }
  }
  const vertices = lines.flat().filter((vertex, index, all) => index === 0 || distanceM(all[index - 1], vertex) > 0);
  const { polyline, lengthM } = encodeTrailGeometry(vertices);
  if (lengthM < MIN_TRAIL_LENGTH_M || lengthM > MAX_TRAIL_LENGTH_M) {
    throw new Error(`expected a length from ${MIN_TRAIL_LENGTH_M} to ${MAX_TRAIL_LENGTH_M} m, got ${lengthM} m`);
  }
  return { name: properties.name, featureId: (properties.id ?? id)?.toString() ?? null, polyline, lengthM };
}

function describeFeature(feature: unknown, index: number): string {
  const name = z.object({ properties: z.object({ name: z.string() }) }).safeParse(feature).data?.properties.name;
  return name ? `Feature ${index + 1} (${JSON.stringify(name)})` : `Feature ${index + 1}`;
}

/** Converts a parsed GeoJSON `document` to trails. Throws one error that lists the invalid features. */
export function parseTrailGeoJson(document: unknown): SharedTrailInput[] {
  const features = documentSchema.safeParse(document).data;
  if (!features) throw new Error('Expected a GeoJSON FeatureCollection or Feature');
  if (features.length === 0) throw new Error('The FeatureCollection has no features');

  const inputs: SharedTrailInput[] = [];
  const errors: string[] = [];
  const indexByPolyline = new Map<string, number>();
  features.forEach((feature, index) => {
    try {
      const input = parseFeature(feature);
      const duplicateIndex = indexByPolyline.get(input.polyline);
      if (duplicateIndex !== undefined) throw new Error(`same geometry as feature ${duplicateIndex + 1}`);
      indexByPolyline.set(input.polyline, index);
      inputs.push(input);
    } catch (error) {
      errors.push(`  ${describeFeature(feature, index)}: ${(error as Error).message}`);
    }
  });
  if (errors.length > 0) {
    const summary = `Invalid features: ${errors.length} of ${features.length}`;
    throw new Error([summary, ...errors.slice(0, MAX_REPORTED_ERRORS)].join('\n'));
  }
  return inputs;
}
