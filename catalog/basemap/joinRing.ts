import type { LonLat } from '../../core/map/basemap';
import { requireDefined } from '../../core/requireDefined';

/** Returns the multiple of 360° that brings `to` nearest to `from`. */
function getWrapOffset([fromLon]: LonLat, [toLon]: LonLat): number {
  return 360 * Math.round((fromLon - toLon) / 360);
}

function getGapDegrees(from: LonLat, to: LonLat): number {
  const [fromLon, fromLat] = from;
  const [toLon, toLat] = to;
  return Math.abs(toLon + getWrapOffset(from, to) - fromLon) + Math.abs(toLat - fromLat);
}

function getStart(segment: LonLat[]): LonLat {
  return requireDefined(segment[0], 'first position of a segment');
}

/**
 * Joins the unordered `segments` of one polygon into a closed ring, each end to the nearest start.
 * A ring that crosses the antimeridian continues past ±180°.
 */
export function joinRing([first = [], ...remaining]: LonLat[][]): LonLat[] {
  const ring = [...first];
  while (remaining.length > 0) {
    const end = requireDefined(ring.at(-1), 'last position of a ring');
    const gaps = remaining.map((segment) => getGapDegrees(end, getStart(segment)));
    const [next = []] = remaining.splice(gaps.indexOf(Math.min(...gaps)), 1);
    const wrapOffset = getWrapOffset(end, getStart(next));
    for (const [lon, lat] of next.slice(1)) ring.push([lon + wrapOffset, lat]);
  }
  return [...ring.slice(0, -1), getStart(ring)];
}
