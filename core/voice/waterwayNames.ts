import { capitalizeText, joinList } from './grammar';
import type { Waterway, WaterwayType } from '../schemas/launch';
import type { AssessmentRequest } from '../verdict/types';

export interface WaterwayNames {
  /** For example "Intracoastal". */
  title: string;
  /** For example "Tolomato River". */
  subtitle: string;
  /** As the subject or object of a sentence, for example "the ocean". */
  noun: string;
  /** For example "on the nearshore side". */
  location: string;
}

const TYPE_LABELS: Record<WaterwayType, string> = {
  river: 'Sheltered water',
  icw: 'Intracoastal',
  bay: 'Open water',
  nearshore: 'Nearshore',
};

const KIND_PATTERN =
  /\b(?:bay|sound|harbor|lake|lagoon|river|creek|bayou|canal|slough|channel|strait|passage|inlet|cove|pond)\b/gi;
const OCEAN_PATTERN = /\b(?:Atlantic|Pacific|Ocean|Gulf of (?:Maine|Alaska)|Straits of Florida)\b/;
const GREAT_LAKES_ZONE_PATTERN = /^L[CEHMOS]Z/;
const GULF_ZONE_PATTERN = /^GMZ/;
/** Matches proper names that take "the": the Severn River, but Tampa Bay and Lake Erie. */
const DEFINITE_NAME_PATTERN =
  /\b(?:River|Canal|Waterway|Intracoastal|ICW|Narrows|Atlantic|Pacific|Ocean|Gulf|Sea|Ship Channel|River Lagoon)$|^(?:Gulf|Straits?|Bay) of\b/;
/** Matches the qualifier in "Atlantic, off St. Augustine Inlet" or "Lake Erie off Cedar Point". */
const QUALIFIER_PATTERN = /(?:,| \(| (?:off|at|near|above|below|inside|outside|behind) ).*$/;

function getBaseName(waterway: Waterway): string {
  return waterway.name.replace(QUALIFIER_PATTERN, '');
}

/** Returns the last common noun of the name: "lagoon" for the Indian River Lagoon. */
function findKindInName(waterway: Waterway): string | undefined {
  const kind = getBaseName(waterway).match(KIND_PATTERN)?.at(-1)?.toLowerCase();
  // In lower case, "the sound" reads as a noise.
  return kind === 'sound' ? 'Sound' : kind;
}

function getOpenWaterKind(waterway: Waterway): string {
  const baseName = getBaseName(waterway);
  const isInZone = (pattern: RegExp): boolean =>
    waterway.marineZones.some((zone) => pattern.test(zone));
  if (isInZone(GREAT_LAKES_ZONE_PATTERN)) return findKindInName(waterway) ?? 'lake';
  if (OCEAN_PATTERN.test(baseName)) return 'ocean';
  return findKindInName(waterway) ?? (isInZone(GULF_ZONE_PATTERN) ? 'Gulf' : 'ocean');
}

function createProperNames(waterway: Waterway, title: string): WaterwayNames {
  const name = title.replace(/^The /, '').replaceAll(',', '');
  const isDefinite = title.startsWith('The ') || DEFINITE_NAME_PATTERN.test(getBaseName(waterway));
  const noun = isDefinite ? `the ${name}` : name;
  const subtitle = title === waterway.name ? TYPE_LABELS[waterway.type] : waterway.name;
  return { title, subtitle, noun, location: `on ${noun}` };
}

function createCommonNames(waterway: Waterway): WaterwayNames {
  const subtitle = waterway.name;
  if (waterway.type === 'nearshore') {
    const kind = getOpenWaterKind(waterway);
    const location = kind === 'ocean' ? 'on the nearshore side' : `on the ${kind}`;
    return { title: 'Nearshore', subtitle, noun: `the ${kind}`, location };
  }

  const kind = waterway.type === 'icw' ? 'Intracoastal' : findKindInName(waterway);
  if (!kind) return createProperNames(waterway, getBaseName(waterway));
  return { title: capitalizeText(kind), subtitle, noun: `the ${kind}`, location: `on the ${kind}` };
}

/** Returns the shortest names that distinguish `waterway` among all of `launchWaterways`. */
export function getWaterwayNames(
  waterway: Waterway,
  launchWaterways: readonly Waterway[],
): WaterwayNames {
  const others = launchWaterways.filter(({ id }) => id !== waterway.id);
  const common = createCommonNames(waterway);
  const isAmbiguous = others
    .map(createCommonNames)
    .some(({ title, noun }) => title === common.title || noun === common.noun);
  if (!isAmbiguous) return common;

  const baseName = getBaseName(waterway);
  const isBaseNameShared = others.some((other) => getBaseName(other) === baseName);
  return createProperNames(waterway, isBaseNameShared ? waterway.name : baseName);
}

/** Returns, for example, "the bay and the ocean". */
export function describeWaterways(
  items: readonly { waterway: Waterway }[],
  { conditions }: AssessmentRequest,
): string {
  return joinList(
    items.map(({ waterway }) => getWaterwayNames(waterway, conditions.launch.waterways).noun),
  );
}
