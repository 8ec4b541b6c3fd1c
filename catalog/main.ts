import { existsSync, realpathSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { buildBundledCatalog } from './guide/buildBundledCatalog';
import { readGuide } from './guide/readGuide';
import { describeError } from './parseFile';
import { writeCatalog } from './writeCatalog';
import { writeZipCentroids } from './zips';
import type { Catalog } from '../core/schemas/catalog';

const BUNDLED_CATALOG_PATH = join(__dirname, '../assets/catalog/catalog.json');

function isBundledCatalogPath(path: string): boolean {
  return (existsSync(path) ? realpathSync.native(path) : resolve(path)) === BUNDLED_CATALOG_PATH;
}

async function runBundledBuild(outputPath: string): Promise<Catalog> {
  const catalog = buildBundledCatalog(await readGuide());
  await writeCatalog(outputPath, catalog);
  if (isBundledCatalogPath(outputPath)) await writeZipCentroids();
  return catalog;
}

async function runNationalBuild(sourcesDirectory: string, outputPath: string): Promise<Catalog> {
  if (isBundledCatalogPath(outputPath)) {
    throw new Error('--sources requires --out FILE, a path other than the bundled catalog');
  }
  // Loaded on demand, because its data packages take seconds to parse.
  const { writeNationalCatalog } = await import('./national/writeNationalCatalog');
  return writeNationalCatalog(sourcesDirectory, outputPath, console.log);
}

async function main(): Promise<void> {
  const { sources, out } = parseArgs({
    options: {
      sources: { type: 'string' },
      out: { type: 'string', default: BUNDLED_CATALOG_PATH },
    },
  }).values;
  const { launches, waterways } = await (sources === undefined
    ? runBundledBuild(out)
    : runNationalBuild(sources, out));
  console.log(`Wrote ${launches.length} launches on ${waterways.length} waterways to ${out}`);
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
