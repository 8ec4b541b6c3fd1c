export const INCHES_PER_FOOT = 12;

// Phone keyboards substitute curly quotes and primes for ' and ".
const FEET_UNIT = String.raw`(?:['’‘′]|-?(?:ft\.?|foot|feet))`;
const INCH_UNIT = String.raw`(?:["”“″]|['’]{2}|in\.?|inch|inches)`;
const DECIMAL = String.raw`\d{1,3}(?:[.,]\d{1,2})?`;

const FEET_PATTERN = new RegExp(String.raw`^(${DECIMAL})\s*${FEET_UNIT}?$`, 'i');
const FEET_AND_INCHES_PATTERN = new RegExp(
  String.raw`^(\d{1,3})\s*${FEET_UNIT}[\s,-]*(${DECIMAL})\s*${INCH_UNIT}?$`,
  'i',
);

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns the length in feet of `text` such as `16,5`, `16 ft` or `16' 6"`, or NaN. */
export function parseBoatLength(text: string): number {
  const trimmed = text.trim();
  const [, decimalFeet] = FEET_PATTERN.exec(trimmed) ?? [];
  if (decimalFeet) return parseDecimal(decimalFeet);

  const [, feet, inches] = FEET_AND_INCHES_PATTERN.exec(trimmed) ?? [];
  if (!feet || !inches || parseDecimal(inches) >= INCHES_PER_FOOT) return NaN;
  return Number(feet) + parseDecimal(inches) / INCHES_PER_FOOT;
}
