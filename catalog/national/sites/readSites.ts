import type { DropReason, SiteRecord } from './site';
import { cleanName, findRestrictionInName, isSpecificName } from './siteNames';
import { parseWaterNames } from './waterNames';
import type { LaunchKind } from '../../../core/schemas/launch';
import { type FwcRamp, readFwcRamps } from '../../sources/fwcRamps';
import { type OsmSite, readOsmMarinas, readOsmSlipways } from '../../sources/osmSites';
import { readUsgsRamps, type UsgsRamp } from '../../sources/usgsRamps';
import { findStateCode } from '../geography/addresses';

const LONG_NAME_LENGTH = 70;
/** Matches a description, such as "Boat Ramp and Kayak Access". */
const RAMP_FIRST_PATTERN = /^(\w+ )?Boat /;

function hasMatch(value: string | undefined, pattern: RegExp): boolean {
  return pattern.test(value?.toLowerCase() ?? '');
}

function parseZip(text = ''): string | undefined {
  return /\b\d{5}\b/.exec(text)?.[0];
}

function getSiteName(publishedName: string, waterNames: string[]): string {
  const name = cleanName(publishedName);
  if (!isSpecificName(name)) return '';
  // A long name is "<preserve> - <launch>", and a list row would cut off the launch.
  const lastPart = name.split(' - ').at(-1) ?? name;
  if (
    name.length > LONG_NAME_LENGTH &&
    isSpecificName(lastPart) &&
    !RAMP_FIRST_PATTERN.test(lastPart)
  )
    return lastPart;
  return waterNames.includes(name) ? `${name} Ramp` : name;
}

function convertUsgsRamp({ lat, lon, name, waterName, stateName, isPublic }: UsgsRamp): SiteRecord {
  const waterNames = parseWaterNames(waterName);
  // A "Semi-Private" ramp is not for everyone, but the marina that owns it is a launch like any other.
  const isCommercialMarina = !isPublic && hasMatch(name, /\bmarina\b/);
  return {
    source: 'USGS',
    kind: isCommercialMarina ? 'marina' : 'ramp',
    lat,
    lon,
    name: getSiteName(name, waterNames),
    waterNames,
    state: findStateCode(stateName),
    restriction: isPublic || isCommercialMarina ? findRestrictionInName(name) : 'private',
  };
}

function findFwcRestriction({
  RampName,
  RampType,
  AccessType,
  Status,
}: FwcRamp['properties']): DropReason | undefined {
  if (!hasMatch(Status, /^open/)) return 'closed';
  if (hasMatch(RampType, /hand launch/) || hasMatch(RampName, /- (kayak|canoe) launch$/)) {
    return 'paddle-only';
  }
  if (hasMatch(RampType, /airboat|seaplane/)) return 'not a launch';
  const isRestricted =
    hasMatch(AccessType, /restricted/) || hasMatch(RampName, /restricted access|residents? only/);
  return isRestricted ? 'private' : undefined;
}

/** A freshwater river is left open, because its lower reach can be tidal. */
function getFwcWaterClass({
  WaterType,
  HydrologicalType,
}: FwcRamp['properties']): SiteRecord['waterClass'] {
  if (hasMatch(WaterType, /salt/)) return 'tidal';
  return hasMatch(HydrologicalType, /lake|freshwater/) ? 'inland' : undefined;
}

function convertFwcRamp({ lat, lon, properties }: FwcRamp): SiteRecord {
  const waterNames = parseWaterNames(properties.WaterBodyName);
  return {
    source: 'FWC',
    kind: 'ramp',
    lat,
    lon,
    name: getSiteName(properties.RampName, waterNames),
    waterNames,
    waterClass: getFwcWaterClass(properties),
    state: 'FL',
    zip: parseZip(properties.ZipCode),
    restriction: findFwcRestriction(properties),
  };
}

function findOsmRestriction({ tags }: OsmSite, kind: LaunchKind): DropReason | undefined {
  const isPrivate =
    hasMatch(tags.access, /^(private|no|residents|restricted|emergency|members)$/) ||
    // Every marina is for its customers, but such a slipway belongs to a resort or a boatyard.
    (kind === 'ramp' && hasMatch(tags.access, /^customers$/)) ||
    hasMatch(tags['seamark:harbour:category'], /naval/) ||
    Boolean(tags.club);
  if (isPrivate) return 'private';
  const isPaddleOnly =
    [tags.trailer, tags.motorboat, tags.boat, tags.access].some((value) =>
      hasMatch(value, /^(no|kayak|canoe|non-motorized)$/),
    ) ||
    (hasMatch(tags.canoe, /put_in|designated/) &&
      ![tags.trailer, tags.motorboat].some((value) => hasMatch(value, /^yes$/)));
  return isPaddleOnly ? 'paddle-only' : findRestrictionInName(tags.name ?? '');
}

function convertOsmSite(record: OsmSite, kind: LaunchKind): SiteRecord {
  const { lat, lon, tags } = record;
  return {
    source: 'OpenStreetMap',
    // Some ramps are tagged as marinas.
    kind: hasMatch(tags.name, /^(?!.*marina).*\b(ramp|launch|access)$/) ? 'ramp' : kind,
    lat,
    lon,
    name: getSiteName(tags.name ?? '', []),
    waterNames: [],
    zip: parseZip(tags['addr:postcode']),
    restriction: findOsmRestriction(record, kind),
  };
}

/** Reads every publisher's ramps and marinas in `directory`. */
export async function readSites(directory: string): Promise<SiteRecord[]> {
  return [
    ...(await readFwcRamps(directory)).map(convertFwcRamp),
    ...(await readUsgsRamps(directory)).map(convertUsgsRamp),
    ...(await readOsmMarinas(directory)).map((record) => convertOsmSite(record, 'marina')),
    ...(await readOsmSlipways(directory)).map((record) => convertOsmSite(record, 'ramp')),
  ];
}
