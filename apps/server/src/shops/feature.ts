import { Router } from 'express';
import type { Context, Feature } from '../context';
import { createOwnerRouter } from './ownerRouter';
import { createPortalRouter } from './portalRouter';

export function createShopsFeature(context: Context): Feature {
  return { routes: Router().use(createOwnerRouter(context), createPortalRouter(context)) };
}
