import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildTestCatalog,
  createGuideArea,
  createSite,
  createZone,
  FAR_UP_CREEK,
  ON_BEACH,
  ON_CREEK,
  ON_LAKE,
} from './testCoast';

const osmCopy = createSite({ source: 'OpenStreetMap', name: 'Heron Boat Launch', lon: -81.123 });

describe('dropping sites', () => {
  it.each([
    ['no position', 'without coordinates', { lat: undefined }],
    ['unnamed', 'without a name', { name: '' }],
    ['private', 'with that restriction', { restriction: 'private' }],
    ['inland', 'on a lake just behind the beach', { ...ON_LAKE, waterNames: ['Dune Lake'] }],
    ['inland', 'named for a lake', { ...ON_LAKE, name: 'Dune Lake Ramp', waterNames: [] }],
    ['inland', 'on water that its publisher calls fresh', { waterClass: 'inland' }],
    ['inland', 'on a river that does not reach the sea', { lat: 29.05, lon: -81.25 }],
    ['inland', 'far from every zone', { lon: -82, waterClass: 'tidal' }],
  ])('reports "%s" for a site %s', (reason, _description, overrides) => {
    expect(buildTestCatalog([createSite(overrides)])).toEqual({ launches: [], reasons: [reason] });
  });

  it('reports "foreign" for the Canadian bank of the Detroit River', () => {
    const zones = [createZone('Detroit River', [-83.1, 42.322, -83, 42.328])];

    expect(buildTestCatalog([createSite({ lat: 42.319, lon: -83.04 })], { zones }).reasons).toEqual(
      ['foreign'],
    );
  });

  it('keeps a site far up a creek that reaches the sea', () => {
    expect(buildTestCatalog([createSite(FAR_UP_CREEK)]).launches).toHaveLength(1);
  });
});

describe('merging duplicates', () => {
  it('keeps the record from the more reliable source', () => {
    expect(buildTestCatalog([osmCopy, createSite()])).toMatchObject({
      launches: [{ name: 'Heron Landing' }],
      reasons: ['duplicate'],
    });
  });

  it('merges differently named ramps at one position', () => {
    expect(
      buildTestCatalog([createSite(), createSite({ name: 'Main Street', lon: -81.121 })]).launches,
    ).toHaveLength(1);
  });

  it('keeps differently named marinas that are side by side', () => {
    const marinas = [
      createSite({ kind: 'marina', name: 'Anchor Marina' }),
      createSite({ kind: 'marina', name: 'Beacon Marina', lon: -81.121 }),
    ];

    expect(buildTestCatalog(marinas).launches).toHaveLength(2);
  });

  it('drops every record of a ramp that the more reliable source calls paddle-only', () => {
    const fwcRecord = createSite({ source: 'FWC', restriction: 'paddle-only' });

    expect(buildTestCatalog([osmCopy, fwcRecord]).launches).toEqual([]);
  });

  it("keeps the guide's launch and its id", () => {
    const areas = [createGuideArea('Heron Creek', ON_CREEK)];

    expect(buildTestCatalog([createSite()], { areas }).launches).toMatchObject([
      { id: 'fl-guide-ramp' },
    ]);
  });
});

describe('launch ids', () => {
  const otherSites = [
    osmCopy,
    createSite({ name: 'Main Street' }),
    createSite(ON_BEACH),
    createSite({ ...FAR_UP_CREEK, kind: 'marina', name: 'Anchor Marina' }),
  ];

  it('do not depend on the order of the rows', () => {
    const sites = [createSite(), ...otherSites];
    const expected = buildTestCatalog(sites);

    fc.assert(
      fc.property(fc.shuffledSubarray(sites, { minLength: sites.length }), (shuffled) => {
        expect(buildTestCatalog(shuffled)).toEqual(expected);
      }),
      { numRuns: 10 },
    );
  });

  it('do not change when other launches are added, even with the same name', () => {
    const [launch] = buildTestCatalog([createSite()]).launches;

    expect(buildTestCatalog([...otherSites, createSite()]).launches).toContainEqual(launch);
  });

  it('carry over from the previous catalog when another record represents the launch', () => {
    const previousLaunches = buildTestCatalog([osmCopy]).launches;

    expect(buildTestCatalog([osmCopy, createSite()], { previousLaunches }).launches).toMatchObject([
      { id: previousLaunches[0].id, name: 'Heron Landing' },
    ]);
  });

  it('carry over to the nearer launch when a launch splits in two', () => {
    const previousLaunches = buildTestCatalog([createSite()]).launches;
    const sites = [
      createSite({ name: 'Heron East', lon: -81.116 }),
      createSite({ name: 'Heron West', lon: -81.122 }),
    ];

    const { launches } = buildTestCatalog(sites, { previousLaunches });

    expect(launches.filter(({ id }) => id === previousLaunches[0].id)).toMatchObject([
      { name: 'Heron West' },
    ]);
  });
});
