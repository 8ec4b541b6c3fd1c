import { capitalizeText, joinList } from './grammar';
import type { Waterway, WaterwayType } from '../schemas/launch';
import type { AssessmentRequest } from '../verdict/types';

interface WaterwayNames {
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

/** Omits "channel" and "inlet": to a boater, "the channel" is the marked one, not Hawk Channel. */
const KIND_PATTERN =
  /\b(?:bay|sound|harbor|lake|lagoon|river|creek|bayou|slough|strait|cove|pond)(?=s?\b)/gi;
const NAMED_COASTAL_WATER_PATTERN = /\b(?:Bay|Sound|Channel|Inlet|Straits?|Passage)\b/;
const GREAT_LAKES_ZONE_PATTERN = /^L[CEHMOS]Z/;
const GULF_ZONE_PATTERN = /^GMZ/;
/** Matches proper names that take "the": the Severn River, but Tampa Bay and Lake Erie. */
const DEFINITE_NAME_PATTERN =
  /\b(?:River|Waterway|Intracoastal|ICW|Narrows|Atlantic|Pacific|Ocean|Gulf|Sea|Ship (?:Canal|Channel)|River Lagoon|Laguna Madre|Bayside|side)$|^(?:Gulf|Straits?|Bay) of\b/;
/** Matches the qualifier in "Atlantic, off St. Augustine Inlet" or "Lake Erie off Cedar Point". */
const QUALIFIER_PATTERN = /(?:,| \(| (?:off|at|near|above|below|inside|outside|behind) ).*$/;

function getBaseName(waterway: Waterway): string {
  return waterway.name.replace(QUALIFIER_PATTERN, '');
}

/** Returns "lagoon" for "Indian River Lagoon", and "bay" for "Florida Bay and Blackwater Sound". */
function findKindInName(waterway: Waterway): string | undefined {
  const firstName = getBaseName(waterway).replace(/ and (?!.*Bays$).*/, '');
  const kind = firstName.match(KIND_PATTERN)?.at(-1)?.toLowerCase();
  // In lower case, "the sound" reads as a noise.
  return kind === 'sound' ? 'Sound' : kind;
}

function getProperNoun(waterway: Waterway, title: string): string {
  // Phrases need a singular noun, so "Aransas and Redfish Bays" becomes "Aransas Bay".
  const name = title
    .replace(/^The /, '')
    .replace(/ and .* Bays$/, ' Bay')
    .replaceAll(',', '');
  const isDefinite = title.startsWith('The ') || DEFINITE_NAME_PATTERN.test(getBaseName(waterway));
  return isDefinite ? `the ${name}` : name;
}

function getNearshoreNoun(waterway: Waterway): string {
  const baseName = getBaseName(waterway);
  const isInZone = (pattern: RegExp): boolean =>
    waterway.marineZones.some((zone) => pattern.test(zone));
  if (NAMED_COASTAL_WATER_PATTERN.test(baseName)) return getProperNoun(waterway, baseName);
  if (isInZone(GREAT_LAKES_ZONE_PATTERN) || baseName.startsWith('Lake ')) return 'the lake';
  // The Atlantic side of the Florida Keys is in Gulf zones.
  return isInZone(GULF_ZONE_PATTERN) && !baseName.includes('Atlantic') ? 'the Gulf' : 'the ocean';
}

function createProperNames(waterway: Waterway, title: string): WaterwayNames {
  const noun = getProperNoun(waterway, title);
  const subtitle = title === waterway.name ? TYPE_LABELS[waterway.type] : waterway.name;
  return { title, subtitle, noun, location: `on ${noun}` };
}

function createCommonNames(waterway: Waterway): WaterwayNames {
  const subtitle = waterway.name;
  if (waterway.type === 'nearshore') {
    const noun = getNearshoreNoun(waterway);
    const location = noun === 'the ocean' ? 'on the nearshore side' : `on ${noun}`;
    return { title: 'Nearshore', subtitle, noun, location };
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
