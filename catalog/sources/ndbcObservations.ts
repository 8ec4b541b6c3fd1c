import { parseTextFile } from '../parseFile';
import { findSourceFile } from './findSourceFile';

interface StationSensors {
  id: string;
  hasWind: boolean;
  hasWaves: boolean;
}

function parseObservations(text: string): StationSensors[] {
  const [headings = [], ...rows] = text
    .trim()
    .split(/\s*\n\s*/)
    .map((line) => line.split(/\s+/));
  if (!headings.includes('WSPD') || !headings.includes('WVHT')) {
    throw new Error('Expected a header line with the columns WSPD and WVHT');
  }
  // A missing value is "MM".
  const hasValue = (row: string[], heading: string): boolean =>
    Number.isFinite(Number(row[headings.indexOf(heading)]));
  return rows.flatMap((row) => {
    const [id = '#'] = row;
    return id.startsWith('#')
      ? []
      : { id: id.toUpperCase(), hasWind: hasValue(row, 'WSPD'), hasWaves: hasValue(row, 'WVHT') };
  });
}

/** Reads which stations report wind and waves from NDBC's latest observations in `directory`. */
export async function readLatestObservations(directory: string): Promise<StationSensors[]> {
  return parseTextFile(await findSourceFile(directory, /^latest_obs.*\.txt$/i), parseObservations);
}
