import type { File as Hdf5File } from 'h5wasm/node';

import type { LonLat } from '../../core/map/basemap';
import { parseFile } from '../parseFile';

/** The part of a shoreline, river or border that lies in one bin of 1° × 1°. */
export interface Segment {
  level: number;
  positions: LonLat[];
}

export interface ShoreSegment extends Segment {
  polygonId: number;
}

/** Returns one value of a netCDF variable. */
type Column = (index: number) => number;

const HDF5_SIGNATURE = '\x89HDF';
const BIN_COUNT = 360 * 180;
/** Offsets within a bin are unsigned 16-bit fractions of a degree, stored as signed integers. */
const MAX_OFFSET = 0xffff;

function readColumn(file: Hdf5File, name: string): Column {
  const variable = file.get(name);
  const values = variable && 'value' in variable ? variable.value : null;
  if (!(values instanceof Int16Array || values instanceof Int32Array)) {
    throw new Error(`not a binned GSHHG file: variable ${name} is missing`);
  }
  return (index) => Number(values[index]);
}

/** Returns each segment's positions, in file order. */
function readPositions(file: Hdf5File, getPointCount: Column): LonLat[][] {
  const getSegmentCount = readColumn(file, 'N_segments_in_a_bin');
  const getFirstPoint = readColumn(file, 'Id_of_first_point_in_a_segment');
  const getLonOffset = readColumn(file, 'Relative_longitude_from_SW_corner_of_bin');
  const getLatOffset = readColumn(file, 'Relative_latitude_from_SW_corner_of_bin');
  const toDegrees = (offset: number): number => (offset & MAX_OFFSET) / MAX_OFFSET;

  const segments: LonLat[][] = [];
  // Bins run east from Greenwich, in rows from the North Pole.
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const west = ((bin + 180) % 360) - 180;
    const south = 89 - Math.floor(bin / 360);
    for (let count = 0; count < getSegmentCount(bin); count++) {
      const firstPoint = getFirstPoint(segments.length);
      const positions = Array.from(
        { length: getPointCount(segments.length) },
        (_, index): LonLat => [
          west + toDegrees(getLonOffset(firstPoint + index)),
          south + toDegrees(getLatOffset(firstPoint + index)),
        ],
      );
      segments.push(positions);
    }
  }
  return segments;
}

function parseHdf5File<Result>(path: string, parse: (file: Hdf5File) => Result): Promise<Result> {
  return parseFile(path, async (content) => {
    if (content.toString('latin1', 0, 4) !== HDF5_SIGNATURE) throw new Error('not a netCDF-4 file');
    const h5wasm = await import('h5wasm/node');
    await h5wasm.ready;
    const file = new h5wasm.File(path, 'r');
    const result = parse(file);
    file.close();
    return result;
  });
}

export function readShoreSegments(path: string): Promise<ShoreSegment[]> {
  return parseHdf5File(path, (file) => {
    // Bits 6 to 8 hold the level, and the higher bits the point count.
    const getHeader = readColumn(file, 'Embedded_npts_levels_exit_entry_for_a_segment');
    const getPolygonId = readColumn(file, 'Id_of_GSHHS_ID');
    return readPositions(file, (index) => getHeader(index) >>> 9).map((positions, index) => ({
      level: (getHeader(index) >> 6) & 0b111,
      polygonId: getPolygonId(index),
      positions,
    }));
  });
}

/** Reads the river or the border file. */
export function readLineSegments(path: string): Promise<Segment[]> {
  return parseHdf5File(path, (file) => {
    const getLevel = readColumn(file, 'Hierarchial_level_of_a_segment');
    const getPointCount = readColumn(file, 'N_points_for_a_segment');
    return readPositions(file, getPointCount).map((positions, index) => ({
      level: getLevel(index),
      positions,
    }));
  });
}
