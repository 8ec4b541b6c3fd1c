import type { MarineZone } from '../../sources/marineZones';

/** A marine zone, with the name that a boater gives its water. */
export interface ZoneWater extends MarineZone {
  waterName: string;
  type: 'bay' | 'nearshore';
  /** Is named for an ocean, the Gulf or a Great Lake, not for a bay or strait. */
  isSea: boolean;
  /** Lies beyond another zone, so it touches only islands. */
  isOffshore: boolean;
}

const SEA_NAMES_BY_ZONE_PREFIX: Record<string, string> = {
  AM: 'Atlantic',
  AN: 'Atlantic',
  GM: 'Gulf',
  LC: 'Lake St. Clair',
  LE: 'Lake Erie',
  LH: 'Lake Huron',
  LM: 'Lake Michigan',
  LO: 'Lake Ontario',
  LS: 'Lake Superior',
  PH: 'Pacific',
  PK: 'Open coast',
  PZ: 'Pacific',
  SL: 'St. Lawrence River',
};

/** Zones whose name lists several waters, or does not start with the name of its water. */
const WATER_NAME_OVERRIDES: [RegExp, string][] = [
  [/^Tidal Potomac/, 'Potomac River'],
  [/San Francisco Bay/, 'San Francisco Bay'],
  [/Juan de Fuca/i, 'Strait of Juan de Fuca'],
  [/San Juan Islands/, 'Salish Sea'],
  [/Prince William Sound/, 'Prince William Sound'],
  [/Kamishak/, 'Kamishak Bay'],
  [/^Neuse/, 'Neuse River'],
  [/^Pamlico and/, 'Pamlico River'],
  [/^Croatan/, 'Croatan Sound'],
  [/^South Shore Bays/, 'South Shore Estuary'],
  [/^Corpus Christi/, 'Corpus Christi Bay'],
  [/^Atchafalaya/, 'Atchafalaya Bay'],
  [/^Copano/, 'Aransas Bay'],
  [/^San Antonio/, 'San Antonio Bay'],
  [/Laguna Madre/, 'Laguna Madre'],
  [/^Port of Valdez/, 'Port Valdez'],
  [/^Columbia River Bar/, 'Columbia River'],
];

const INLAND_LAKE_PATTERN = /Okeechobee/;
const OFFSHORE_PATTERN = /offshore|beyond|greater than|\b[1-9]\d? ?(nm )?(to|-) ?\d\d+ ?nm/i;
const OPEN_COAST_PATTERN =
  /^Gulf of|coastal waters|\bwaters (from|of)|\bout (to )?\d|\d-\d+ nm|greater than/i;
const NAMED_WATER_PATTERN =
  /^(?:(?:North|South|East|West)(?:ern)? )?(Lake \w+|.+? (?:Bays?|Sounds?|Rivers?|Harbor|Lake|Channel|Strait|Inlet|Passage|Canal|Arm|Narrows))\b/;
/** Other Great Lakes zones are named for the ends of a stretch of shore: "Sodus Bay to Mexico Bay". */
const NAMED_GREAT_LAKES_WATER_PATTERN =
  /^(?:Inner |Outer |Upper |Lower )?((?:Green|Saginaw|Grand Traverse|Chequamegon|Whitefish) Bay|(?:St\. \w+|Detroit|Niagara) River|Straits of Mackinac)(?! to)/;
const OPEN_WATER_PATTERN =
  /Channel|Strait|Passage|Inlet|(Rhode|Block) Island Sound|(Massachusetts|Monterey) Bay/;

function findWaterName({ id, name }: MarineZone): string | undefined {
  if (id.startsWith('L')) return NAMED_GREAT_LAKES_WATER_PATTERN.exec(name)?.[1];
  if (OPEN_COAST_PATTERN.test(name)) return undefined;
  const override = WATER_NAME_OVERRIDES.find(([pattern]) => pattern.test(name));
  return override?.[1] ?? NAMED_WATER_PATTERN.exec(name)?.[1];
}

/** Omits Lake Okeechobee, which is inland, and the Pacific territories, which the basemap lacks. */
export function listZoneWaters(zones: readonly MarineZone[]): ZoneWater[] {
  return zones.flatMap((zone) => {
    const seaName = SEA_NAMES_BY_ZONE_PREFIX[zone.id.slice(0, 2)];
    if (!seaName || INLAND_LAKE_PATTERN.test(zone.name)) return [];
    const waterName = findWaterName(zone);
    return {
      ...zone,
      waterName: waterName ?? seaName,
      type: waterName && !OPEN_WATER_PATTERN.test(waterName) ? 'bay' : 'nearshore',
      isSea: waterName === undefined,
      isOffshore: OFFSHORE_PATTERN.test(zone.name),
    };
  });
}
