import { existsSync } from 'node:fs';

import writeFileAtomic from 'write-file-atomic';

import { buildNationalCatalog } from './buildNationalCatalog';
import { formatDroppedSites, summarizeDroppedSites } from './dropReport';
import { readNationalSources } from './readNationalSources';
import { type Catalog, catalogSchema } from '../../core/schemas/catalog';
import { readGuide } from '../guide/readGuide';
import { describeError, parseTextFile } from '../parseFile';
import { writeCatalog } from '../writeCatalog';

/** Stops at a file that is not a catalog: replacing it could lose data, or ids that users have saved. */
async function readPreviousLaunches(path: string): Promise<Catalog['launches']> {
  if (!existsSync(path)) return [];
  try {
    return await parseTextFile(path, (text) =>
      text ? catalogSchema.parse(JSON.parse(text)).launches : [],
    );
  } catch (error) {
    throw new Error(
      `--out is not a catalog. Remove it or choose another path. ${describeError(error)}`,
      { cause: error },
    );
  }
}

/** Builds the national catalog at `outputPath`, and lists the dropped records in a file beside it. */
export async function writeNationalCatalog(
  sourcesDirectory: string,
  outputPath: string,
  reportProgress: (message: string) => void,
): Promise<Catalog> {
  const previousLaunches = await readPreviousLaunches(outputPath);
  reportProgress(`Reading ${sourcesDirectory}`);
  const sources = await readNationalSources(sourcesDirectory);
  const guide = await readGuide();
  const { catalog, dropped } = buildNationalCatalog({
    guide,
    sources,
    previousLaunches,
    reportProgress,
  });

  const reportPath = `${outputPath}.dropped.jsonl`;
  await writeCatalog(outputPath, catalog);
  await writeFileAtomic(reportPath, formatDroppedSites(dropped));
  reportProgress(
    `\n${summarizeDroppedSites(dropped)}\n\nListed ${dropped.length} dropped records in ${reportPath}`,
  );
  return catalog;
}
