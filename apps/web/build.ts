import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { colors, mapColors } from '@bikeskilog/core/look';

const PAGE_TITLES = { builder: 'Route builder', portal: 'Shop portal' };

const packageDirectory = fileURLToPath(new URL('.', import.meta.url));
const outputDirectory = join(packageDirectory, 'dist');
const assetDirectory = join(outputDirectory, 'assets');

/** A running server never reads a partly written file. */
async function writeFileAtomically(path: string, content: string | Uint8Array): Promise<void> {
  const temporaryPath = join(outputDirectory, `${process.pid}.tmp`);
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, path);
}

const colorVariables = Object.entries({ ...colors, ...mapColors }).map(([role, value]) => `--${role}:${value}`);

const { outputFiles } = await build({
  absWorkingDir: packageDirectory,
  entryPoints: Object.keys(PAGE_TITLES).map((pageName) => ({ in: `src/${pageName}/main.tsx`, out: pageName })),
  outdir: assetDirectory,
  entryNames: '[name]-[hash]',
  loader: { '.ttf': 'file', '.png': 'file', '.pmtiles': 'file', '.svg': 'dataurl' },
  banner: { css: `:root{${colorVariables.join(';')}}` },
  target: ['chrome111', 'firefox115', 'safari16.4'],
  bundle: true,
  minify: true,
  write: false,
});

await mkdir(assetDirectory, { recursive: true });
for (const { path, contents } of outputFiles) await writeFileAtomically(path, contents);

const assetNames = outputFiles.map(({ path }) => basename(path));
const icon = await readFile(join(packageDirectory, '../mobile/assets/mark.svg'), 'base64');

for (const [pageName, title] of Object.entries(PAGE_TITLES)) {
  const findAsset = (extension: string) =>
    assetNames.find((name) => name.startsWith(`${pageName}-`) && name.endsWith(extension));
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="${colors.canvas}" />
    <title>${title} · Bike Ski Log</title>
    <link rel="icon" href="data:image/svg+xml;base64,${icon}" />
    <link rel="stylesheet" href="assets/${findAsset('.css')}" />
    <script defer src="assets/${findAsset('.js')}"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this page.</noscript>
    <div id="root"></div>
  </body>
</html>
`;
  await writeFileAtomically(join(outputDirectory, `${pageName}.html`), html);
}

const staleNames = (await readdir(assetDirectory)).filter((name) => !assetNames.includes(name));
for (const name of staleNames) await rm(join(assetDirectory, name), { force: true });
