import { cleanName } from './siteNames';
import { expandAbbreviation, splitWords } from '../../../core/search/words';

export const ICW_NAME = 'Intracoastal Waterway';

export type WaterKind = 'sea' | 'lake' | 'inlet' | 'bay' | 'icw' | 'river';

/** The first match wins. */
const WATER_KIND_PATTERNS: [WaterKind, RegExp][] = [
  ['icw', /\b(int(ra|er)-?coastal|[AG]?ICWW?)\b/i],
  [
    'sea',
    /\b(ocean|sea)$|^gulf of\b|^lake (erie|huron|michigan|ontario|superior|s(ain)?t\.? clair)$/i,
  ],
  ['inlet', /\b(inlet|pass|passage|straits?|narrows|channel)$|^straits? of/i],
  [
    'bay',
    /\b(bay|sound|harbou?r|lagoon|cove|basin|arm|reach)$|^(port|laguna|bay) (?!.*lake)|\bbay de /i,
  ],
  [
    'river',
    /\b(river|creek|bayou|slough|canal|branch|thorofare|thoroughfare|run|cut|waterway)$|^(bayou|river) /i,
  ],
  ['lake', /\b(lakes?|(mill)?ponds?|reservoir|flowage|impoundment)\b/i],
];

/** Rejects "Canal" and "Unnamed Creek". */
const PROPER_NAME_PATTERN = /^(?!unnamed).*( |ICW)/i;

const LEADING_WATER_NAME_PATTERN =
  /^(Lake (?!Street|Road|Avenue|Shore|Park)\w+|.+? (?:Lake|Pond|Reservoir|River|Creek|Bayou|Slough|Bay|Cove))\b(?! (?:Road|Rd|Street|St|Drive|Avenue)\b)/;

export function getWaterKind(waterName: string): WaterKind | undefined {
  return WATER_KIND_PATTERNS.find(([, pattern]) => pattern.test(waterName))?.[0];
}

/** Splits "Rocky Bayou - Choctawhatchee Bay", and omits the parts that do not name a water. */
export function parseWaterNames(text: string): string[] {
  return text
    .replace(/\([^)]*\)/g, '/')
    .split(/\s[-–—]\s|[/,;·]| (?:at|off|near|to) |(?<=(?:Bay|River|Creek|Lake|Sound)(?: \w+)?)-/)
    .map(cleanName)
    .filter((name) => getWaterKind(name) !== undefined && PROPER_NAME_PATTERN.test(name))
    .map((name) => (getWaterKind(name) === 'icw' ? ICW_NAME : name.replace(/\bSaint /, 'St. ')));
}

/** Returns "Holly Creek" for "Holly Creek Landing". */
export function findWaterNameInSiteName(siteName: string): string | undefined {
  return LEADING_WATER_NAME_PATTERN.exec(siteName)?.[1];
}

/** Whether `text` contains `waterName`, ignoring case, punctuation and abbreviation. */
export function mentionsWater(text: string, waterName: string): boolean {
  const normalize = (value: string): string =>
    ` ${splitWords(value).map(expandAbbreviation).join(' ')} `;
  return normalize(text).includes(normalize(waterName));
}
