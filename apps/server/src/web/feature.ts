import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { Feature } from '../context';
import { notFound } from '../http/errors';

/** The output of `npm run build:web`. */
const BUILD_DIRECTORY = new URL('../../../web/dist/', import.meta.url);
const PAGE_NAMES = ['builder', 'portal'];

/** Helmet's defaults, without their allowance for inline styles and for fonts and styles from other hosts. */
const applyPagePolicy = contentSecurityPolicy({
  directives: { styleSrc: "'self'", fontSrc: "'self'", frameAncestors: "'none'", upgradeInsecureRequests: null },
});

/** Asset names contain a content hash, so they never need revalidation. */
const serveAssets = express.static(fileURLToPath(new URL('assets', BUILD_DIRECTORY)), {
  setHeaders: (res) => res.setHeader('Cache-Control', 'public, max-age=31536000, immutable'),
});

export function createWebFeature(): Feature {
  const openRoutes = Router({ strict: true }).use('/assets', serveAssets, () => {
    throw notFound();
  });
  for (const pageName of PAGE_NAMES) {
    openRoutes.get(`/${pageName}`, applyPagePolicy, async (_req, res) => {
      res.type('html').send(await readFile(new URL(`${pageName}.html`, BUILD_DIRECTORY)));
    });
    // The pages use relative URLs, which work behind a path prefix but not after a trailing slash.
    openRoutes.get(`/${pageName}/`, (_req, res) => res.redirect(`../${pageName}`));
  }
  return { openRoutes };
}
