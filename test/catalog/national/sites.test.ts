import { describe, expect, it } from 'vitest';

import { readSites } from '../../../catalog/national/sites/readSites';
import {
  cleanName,
  findRestrictionInName,
  isSimilarName,
  isSpecificName,
} from '../../../catalog/national/sites/siteNames';
import { parseWaterNames } from '../../../catalog/national/sites/waterNames';
import { createTemporaryDirectory } from '../temporaryDirectory';

const FWC_PROPERTIES = {
  RampName: 'Heron Landing',
  RampType: 'Stand Alone Ramp',
  AccessType: 'Government Owned for General Public Use',
  Status: 'Open for Business',
  ZipCode: null,
  WaterBodyName: 'Heron Creek',
  WaterType: 'Freshwater',
  HydrologicalType: 'River or Stream',
};

function toGeoJson(properties) {
  return JSON.stringify({
    features: [{ geometry: { type: 'Point', coordinates: [-81, 29] }, properties }],
  });
}

/** Returns the one site in each file. */
async function readTestSites({ fwc = {}, osm = {}, usgs = 'Heron Landing,Public' }) {
  const directory = await createTemporaryDirectory({
    'fwc-boat-ramps.geojson': toGeoJson({ ...FWC_PROPERTIES, ...fwc }),
    'Boatramps.csv': `Latitude,Longitude,State,OriginalWB,AccessName,Type\n29,-81,FLorida,Heron Creek,${usgs}`,
    'osm-marinas.geojson': toGeoJson({ name: 'Anchor Marina', ...osm }),
    'osm-slipways.geojson': toGeoJson({ name: 'Heron Landing', ...osm }),
  });
  const [fwcRamp, usgsRamp, marina, slipway] = await readSites(directory);
  return { fwcRamp, usgsRamp, marina, slipway };
}

describe('readSites', () => {
  it.each([
    [{}, undefined],
    [{ RampType: 'Hand Launch Only' }, 'paddle-only'],
    [{ Status: 'Temporarily Closed' }, 'closed'],
    [{ AccessType: 'Government Owned for Restricted Public Use' }, 'private'],
  ])('restricts the FWC ramp %j as %s', async (fwc, expected) => {
    expect((await readTestSites({ fwc })).fwcRamp.restriction).toBe(expected);
  });

  it.each([
    [{ canoe: 'yes' }, undefined],
    [{ access: ' Private' }, 'private'],
    [{ access: 'customers' }, 'private'],
    [{ trailer: 'no' }, 'paddle-only'],
    [{ canoe: 'put_in' }, 'paddle-only'],
  ])('restricts the slipway %j as %s', async (osm, expected) => {
    expect((await readTestSites({ osm })).slipway.restriction).toBe(expected);
  });

  it('accepts a marina that is for its customers', async () => {
    expect(
      (await readTestSites({ osm: { access: 'customers' } })).marina.restriction,
    ).toBeUndefined();
  });

  it.each([
    ['Heron Creek,Public', { name: 'Heron Creek Ramp', state: 'FL' }],
    ['Heron Camp,Semi-Private', { restriction: 'private' }],
    ['Heron Marina,Semi-Private', { kind: 'marina', restriction: undefined }],
  ])('reads the USGS row "%s" as %j', async (usgs, expected) => {
    expect((await readTestSites({ usgs })).usgsRamp).toMatchObject(expected);
  });
});

describe('site names', () => {
  it.each([
    ['  Heron\u00A0 Landing (Shallow Water) ', 'Heron Landing'],
    ['PORT OF HERON BOAT RAMP', 'Port of Heron Boat Ramp'],
    ['Ponce de Leon boat ramp', 'Ponce de Leon Boat Ramp'],
    ['Joe’s Marina, Inc.', "Joe's Marina"],
    ['LIttle Heron - ', 'Little Heron'],
    ['Al ""Bud"" Park', 'Al "Bud" Park'],
  ])('cleans "%s" to "%s"', (name, expected) => {
    expect(cleanName(name)).toBe(expected);
  });

  it.each([
    ['Public Boat Ramp #2', false],
    ['Unknown', false],
    ['Town Landing', true],
  ])('rates "%s" as specific: %s', (name, expected) => {
    expect(isSpecificName(name)).toBe(expected);
  });

  it.each([
    ["St. Mary's Boat Ramp", 'Saint Marys Landing', true],
    ['Sea Breeze Park', 'Seabreeze Ramp', true],
    ['Heron Park East', 'Heron Park West', false],
    ['Town Landing', 'Heron Town Landing', false],
  ])('rates "%s" and "%s" as similar: %s', (left, right, expected) => {
    expect(isSimilarName(left, right)).toBe(expected);
  });

  it.each([
    ['Heron Yacht Club', 'private'],
    ['Heron Ramp (residents only)', 'private'],
    ['Heron Kayak Launch', 'paddle-only'],
    ['Coast Guard Basin', 'not a launch'],
    ['Heron Boat Ramp and Kayak Launch', undefined],
    ['Lions Club Park', undefined],
    ['Heron Ramp (closed at night)', undefined],
  ])('restricts "%s" as %s', (name, expected) => {
    expect(findRestrictionInName(name)).toBe(expected);
  });

  it.each([
    ['Heron Bayou – Egret Bay', ['Heron Bayou', 'Egret Bay']],
    ['Atlantic ICW (Heron County) Heron River', ['Intracoastal Waterway', 'Heron River']],
    ['Unnamed Canal', []],
  ])('parses the water "%s" as %j', (text, expected) => {
    expect(parseWaterNames(text)).toEqual(expected);
  });
});
