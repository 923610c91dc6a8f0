import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Router } from 'express';
import { z } from 'zod';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';

const MAX_ADDRESS_ZOOM = 22;

const coordinate = z
  .string()
  .regex(/^\d{1,7}$/, 'Use a whole number')
  .transform(Number);

const tileAddress = z
  .object({ z: coordinate, x: coordinate, y: coordinate })
  .refine((address) => address.z <= MAX_ADDRESS_ZOOM && Math.max(address.x, address.y) < 2 ** address.z, {
    path: ['z'],
    error: `Use a zoom up to ${MAX_ADDRESS_ZOOM}, with x and y below 2 to the power of the zoom`,
  });

export function createTilesFeature({ tiles }: Context): Feature {
  const routes = Router();

  routes.get('/tiles/:z/:x/:y', async (req, res) => {
    const address = parseInput(tileAddress, req.params);
    const tile = await tiles?.getTile(address);
    if (!tile) return void res.status(204).end();
    res.type('application/vnd.mapbox-vector-tile').vary('Accept-Encoding');
    // The compression middleware does not list this media type as compressible.
    if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(await promisify(gzip)(tile));
    else res.send(tile);
  });

  return { routes };
}
