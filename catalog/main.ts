import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { buildBundledCatalog } from './guide/buildBundledCatalog';
import { readGuide } from './guide/readGuide';
import { describeError } from './parseFile';
import { writeCatalog } from './writeCatalog';
import { writeZipCentroids } from './zips';

const BUNDLED_CATALOG_PATH = join(__dirname, '../assets/catalog/catalog.json');

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { out: { type: 'string', default: BUNDLED_CATALOG_PATH } },
  });
  const catalog = buildBundledCatalog(await readGuide());
  await writeCatalog(options.out, catalog);
  if (options.out === BUNDLED_CATALOG_PATH) await writeZipCentroids();
  console.log(
    `Wrote ${catalog.launches.length} launches on ${catalog.waterways.length} waterways to ${options.out}`,
  );
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
