import { INCHES_PER_FOOT } from './parseBoatLength';

/** Returns text that `parseBoatLength` reads back as `lengthFt`: `16.5`, or `16' 4"` for 16.333. */
export function formatBoatLength(lengthFt: number): string {
  if (Number(lengthFt.toFixed(2)) === lengthFt) return String(lengthFt);
  const inches = Number(((lengthFt % 1) * INCHES_PER_FOOT).toFixed(2));
  return `${Math.floor(lengthFt)}' ${inches}"`;
}
