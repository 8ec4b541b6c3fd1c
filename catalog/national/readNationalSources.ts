import { createAddressFinder, type FindAddress } from './geography/addresses';
import { readShoreline, type Shoreline } from './geography/shoreline';
import { readSites } from './sites/readSites';
import type { SiteRecord } from './sites/site';
import { type OpenWaterStation, readBuoys } from './waterways/stations';
import { type MarineZone, readMarineZones } from '../sources/marineZones';

export interface NationalSources {
  sites: SiteRecord[];
  zones: MarineZone[];
  buoys: OpenWaterStation[];
  shoreline: Shoreline;
  findAddress: FindAddress;
}

/** Reads the publishers' files in `directory`, and the geography that ships with the project. */
export async function readNationalSources(directory: string): Promise<NationalSources> {
  return {
    buoys: await readBuoys(directory),
    zones: await readMarineZones(directory),
    sites: await readSites(directory),
    shoreline: await readShoreline(),
    findAddress: await createAddressFinder(),
  };
}
