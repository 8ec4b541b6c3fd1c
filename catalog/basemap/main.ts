import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import writeFileAtomic from 'write-file-atomic';

import { createArchive } from './createArchive';
import { generateTiles } from './generateTiles';
import { buildBorders, buildRivers } from './lines';
import { readLineSegments, readShoreSegments } from './readSegments';
import { renderGlyphs } from './renderGlyphs';
import { buildShore } from './shore';
import { buildTowns } from './towns';
import { describeError } from '../parseFile';

async function main(): Promise<void> {
  const { sources, out } = parseArgs({
    options: {
      sources: { type: 'string' },
      out: { type: 'string', default: join(__dirname, '../../assets/map') },
    },
  }).values;
  if (!sources) throw new Error('Usage: npm run basemap -- --sources DIR [--out DIR]');

  console.log(`Reading GSHHG from ${sources}`);
  const layers = {
    shore: buildShore(await readShoreSegments(join(sources, 'binned_GSHHS_f.nc'))),
    rivers: buildRivers(await readLineSegments(join(sources, 'binned_river_f.nc'))),
    borders: buildBorders(await readLineSegments(join(sources, 'binned_border_f.nc'))),
    towns: buildTowns(),
  };

  console.log('Generating tiles');
  const archive = await createArchive(generateTiles(layers));
  await mkdir(out, { recursive: true });
  await writeFileAtomic(join(out, 'basemap.mbtiles'), archive);
  await writeFileAtomic(join(out, 'glyphs.pbf'), await renderGlyphs());
  console.log(`Wrote ${(archive.length / 1e6).toFixed(1)} MB of tiles and the glyphs to ${out}`);
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
