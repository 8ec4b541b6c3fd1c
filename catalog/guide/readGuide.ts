import { readdir } from 'node:fs/promises';
import { basename, extname, join } from 'node:path';

import { parse as parseYaml } from 'yaml';

import type { Station } from '../../core/schemas/launch';
import { parseTextFile } from '../parseFile';
import { type Area, resolveArea } from './resolveArea';
import { areaFileSchema, stationsFileSchema } from './schemas';

const GUIDE_DIRECTORY = join(__dirname, '../harbors');
const STATIONS_FILE_NAME = 'stations.yaml';

export interface Guide {
  stations: Station[];
  areas: Area[];
}

function readArea(path: string, knownStationIds: ReadonlySet<string>): Promise<Area> {
  return parseTextFile(path, (text) => {
    const file = areaFileSchema.parse(parseYaml(text));
    return resolveArea({ ...file, id: basename(path, '.yaml'), knownStationIds });
  });
}

/** Reads and validates the harbor guide. An error names the file and the field at fault. */
export async function readGuide(directory = GUIDE_DIRECTORY): Promise<Guide> {
  const stations = await parseTextFile(join(directory, STATIONS_FILE_NAME), (text) =>
    stationsFileSchema.parse(parseYaml(text)),
  );
  const stationIds = new Set(stations.map((station) => station.id));
  const areaPaths = (await readdir(directory, { recursive: true }))
    .filter((path) => extname(path) === '.yaml' && path !== STATIONS_FILE_NAME)
    .sort();
  const areas = await Promise.all(
    areaPaths.map((path) => readArea(join(directory, path), stationIds)),
  );
  return { stations, areas };
}
