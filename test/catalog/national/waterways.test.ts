import { describe, expect, it } from 'vitest';

import {
  buildTestCatalog,
  createBuoy,
  createGuideArea,
  createSite,
  createZone,
  FAR_UP_CREEK,
  LAGOON,
  ON_BEACH,
  ON_LAGOON,
} from './testCoast';
import { listZoneWaters } from '../../../catalog/national/geography/zoneWaters';

function getWaterways(siteOverrides, options = {}) {
  const site = createSite(siteOverrides);
  return buildTestCatalog([site], options).launches.find(({ name }) => name === site.name)
    .waterways;
}

describe('waterways outside the guide', () => {
  it('scales a narrow creek from the sea', () => {
    const [creek, sea] = getWaterways({});

    expect(creek).toMatchObject({
      name: 'Heron Creek',
      type: 'river',
      shelterFactor: 0.3,
      waveForecastPoint: sea.point,
    });
  });

  it('puts the forecast point a forecast cell away from the shore', () => {
    expect(getWaterways(ON_BEACH)[0].point).toEqual({ lat: 29.2, lon: -81.04 });
  });

  it('gives a ramp on the open coast no shelter, whatever its water is called', () => {
    expect(getWaterways(ON_BEACH)).toMatchObject([
      {
        name: 'Atlantic, off Testville',
        type: 'nearshore',
        shelterFactor: 1,
        marineZones: ['AMZ999'],
      },
    ]);
  });

  it('gives no shelter where only the zone outline shows open water', () => {
    const zones = [createZone(undefined, [-81.119, 29, -80.5, 29.6])];

    expect(getWaterways({}, { zones })[0]).toMatchObject({ type: 'bay', shelterFactor: 1 });
  });

  it('treats a river that is miles wide as a bay', () => {
    const [home] = getWaterways({ ...ON_LAGOON, waterNames: ['Wide River'] });

    expect(home).toMatchObject({ name: 'Wide River', type: 'bay', shelterFactor: 0.7 });
  });

  it('keeps a lagoon distinct from the sea when one zone covers both', () => {
    const coordinates = [createZone(), createZone(undefined, LAGOON)].map(
      ({ geometry }) => geometry.coordinates,
    );
    const zones = [{ ...createZone(), geometry: { type: 'MultiPolygon', coordinates } }];

    expect(getWaterways({ ...ON_LAGOON, waterNames: ['Wide Lagoon'] }, { zones })).toMatchObject([
      { name: 'Wide Lagoon', shelterFactor: 0.7 },
      { point: { lon: -81.04 } },
    ]);
  });

  it('scales a creek from the sea that it flows into, not a nearer bay across land', () => {
    const zones = [
      createZone(),
      { ...createZone('Back Bay', [-81.2, 29.41, -81.14, 29.45]), id: 'AMZ998' },
    ];

    expect(getWaterways(FAR_UP_CREEK, { zones })[0].marineZones).toEqual(['AMZ999', 'AMZ998']);
  });

  it('takes the more exposed of two water names', () => {
    const [home] = getWaterways({ waterNames: ['Egret Bay', 'Heron Creek'] });

    expect(home).toMatchObject({ name: 'Egret Bay', type: 'bay' });
  });

  it('does not discount the waves of an inlet', () => {
    expect(getWaterways({ waterNames: ['Heron Inlet'] })[0].shelterFactor).toBe(1);
  });

  it('does not discount the forecast of a narrow zone a second time', () => {
    const zones = [createZone('Narrow River', [-81.1, 29, -81.07, 29.6])];

    expect(getWaterways({}, { zones })[0]).toMatchObject({ type: 'river', shelterFactor: 1 });
  });

  it('links a site on unknown water to the open water alone', () => {
    expect(getWaterways({ waterNames: [], lon: -81.108 })).toMatchObject([{ type: 'nearshore' }]);
  });

  it("gives a marina its neighbor's water", () => {
    const marina = createSite({
      kind: 'marina',
      name: 'Anchor Marina',
      waterNames: [],
      lon: -81.124,
    });

    const [launch] = buildTestCatalog([marina, createSite()]).launches;

    expect(launch).toMatchObject({
      name: 'Anchor Marina',
      waterways: [{ name: 'Heron Creek' }, {}],
    });
  });
});

describe('stations outside the guide', () => {
  it('ranks the buoys on the same water by distance', () => {
    const buoys = [
      createBuoy('FAR1', { lat: 29.2, lon: -80.85 }),
      createBuoy('NEAR1', { lat: 29.2, lon: -80.95 }),
    ];

    expect(getWaterways(ON_BEACH, { buoys })[0]).toMatchObject({
      windStationIds: ['NEAR1', 'FAR1'],
      waveStationIds: ['NEAR1', 'FAR1'],
    });
  });

  it.each([
    ['behind the barrier island', { lat: 29.2, lon: -81.15 }],
    ['in a sheltered corner of the same water', { lat: 29.005, lon: -81.095 }],
    ['too far away', { lat: 29.2, lon: -80.6 }],
  ])('uses the forecast instead of a buoy %s', (_location, position) => {
    const buoys = [createBuoy('BUOY1', position)];

    expect(getWaterways(ON_BEACH, { buoys })[0]).toMatchObject({
      windStationIds: [],
      waveStationIds: [],
    });
  });
});

describe('linking through the guide', () => {
  it('reuses the waterways of a guide launch on the same water', () => {
    const areas = [createGuideArea('Heron Creek', FAR_UP_CREEK)];

    expect(getWaterways({}, { areas })).toMatchObject([{ id: 'test-river' }, { id: 'test-sea' }]);
  });

  it('reuses only the open water when the guide launch is on another river', () => {
    const areas = [createGuideArea('Other River', FAR_UP_CREEK)];

    expect(getWaterways({}, { areas })).toMatchObject([
      { name: 'Heron Creek' },
      { id: 'test-sea' },
    ]);
  });

  it("rejects the guide's river where that river has widened", () => {
    const areas = [createGuideArea('Wide River', { lat: 29.25, lon: -81.1295 })];

    expect(getWaterways({ ...ON_LAGOON, waterNames: ['Wide River'] }, { areas })[0].type).toBe(
      'bay',
    );
  });
});

describe('zone waters', () => {
  it.each([
    ['ANZ532', 'Chesapeake Bay from Sandy Point to North Beach', 'Chesapeake Bay', 'bay'],
    ['GMZ630', 'North Mobile Bay', 'Mobile Bay', 'bay'],
    ['AMZ555', 'Sebastian Inlet to Jupiter Inlet 0-20 nm', 'Atlantic', 'nearshore'],
    ['GMZ042', 'Hawk Channel out to the reef', 'Hawk Channel', 'nearshore'],
    ['LOZ044', 'Sodus Bay to Mexico Bay', 'Lake Ontario', 'nearshore'],
    ['LOZ042', 'Niagara River to Hamlin Beach', 'Lake Ontario', 'nearshore'],
    ['LCZ423', 'Detroit River', 'Detroit River', 'bay'],
  ])('names %s "%s" as %s, of type %s', (id, name, waterName, type) => {
    expect(listZoneWaters([{ ...createZone(name), id }])).toMatchObject([{ waterName, type }]);
  });
});
