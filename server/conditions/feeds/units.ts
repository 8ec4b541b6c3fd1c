const METERS_PER_NM = 1852;
const METERS_PER_FOOT = 0.3048;
const SECONDS_PER_HOUR = 3600;

/** Removes floating-point noise, so that 29.632 km/h is exactly 16 kt. */
function roundToMillionths(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

export function convertMpsToKt(metersPerSecond: number): number {
  return roundToMillionths((metersPerSecond * SECONDS_PER_HOUR) / METERS_PER_NM);
}

/** Also converts km/h to knots. */
export function convertKmToNm(kilometers: number): number {
  return convertMetersToNm(kilometers * 1000);
}

export function convertMetersToNm(meters: number): number {
  return roundToMillionths(meters / METERS_PER_NM);
}

export function convertMetersToFt(meters: number): number {
  return roundToMillionths(meters / METERS_PER_FOOT);
}

export function convertCelsiusToFahrenheit(celsius: number): number {
  return roundToMillionths(celsius * 1.8 + 32);
}
