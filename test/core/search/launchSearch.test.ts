import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import zipCentroids from '../../../assets/catalog/zipCentroids.json';
import { createCatalogIndex } from '../../../core/catalog/catalogIndex';
import { getDistanceMi } from '../../../core/distance';
import { MAX_QUERY_LENGTH } from '../../../core/schemas/search';
import { createLaunchSearch } from '../../../core/search/createLaunchSearch';
import { buildWaterway } from '../../support/conditionsFixtures';

const WATERWAYS = [
  buildWaterway({ id: 'tolomato', name: 'Tolomato River', type: 'icw' }),
  buildWaterway({ id: 'salt-run', name: 'Salt Run', type: 'river' }),
  buildWaterway({ id: 'severn', name: 'Severn River', type: 'river' }),
  buildWaterway({ id: 'ocean', name: 'Open ocean' }),
];

const ST_AUGUSTINE = { town: 'St. Augustine', state: 'FL', zip: '32080', lat: 29.89, lon: -81.29 };
const ANNAPOLIS = { town: 'Annapolis', state: 'MD', zip: '21403', lat: 38.97, lon: -76.49 };
const FORT_PIERCE = { town: 'Fort Pierce', state: 'FL', zip: '34950', lat: 27.45, lon: -80.32 };
const LOS_ANGELES = { town: 'Los Angeles', state: 'CA', zip: '90292', lat: 33.98, lon: -118.44 };

const LAUNCHES = [
  { ...ST_AUGUSTINE, name: 'Vilano Ramp', zip: '32084', lat: 29.91, waterwayIds: ['tolomato'] },
  { ...ST_AUGUSTINE, name: 'Lighthouse Park', waterwayIds: ['salt-run', 'tolomato'] },
  { ...ST_AUGUSTINE, name: 'Conch House Marina', lat: 29.9, waterwayIds: ['salt-run'] },
  { ...ST_AUGUSTINE, name: 'Shore Drive Ramp', zip: '32086', lat: 29.81 },
  { ...ST_AUGUSTINE, name: 'Mayport Ramp', town: 'Jacksonville', zip: '32233', lat: 30.4 },
  { ...ANNAPOLIS, name: 'Truxtun Park', waterwayIds: ['severn'] },
  { ...ANNAPOLIS, name: 'Sandy Point State Park', lat: 39.01 },
  { ...ANNAPOLIS, name: 'Bert Jabin Yacht Yard', kind: 'marina' },
  { ...ANNAPOLIS, name: '10th St. Ramp' },
  { ...FORT_PIERCE, name: "Moore's Creek Ramp" },
  { ...FORT_PIERCE, name: 'Saint Lucie Landing' },
  { ...FORT_PIERCE, name: 'Black Pt. Marina' },
  { ...LOS_ANGELES, name: 'Marina del Rey Launch Ramp' },
  { ...LOS_ANGELES, name: 'Peñasco Landing' },
  { ...LOS_ANGELES, name: 'Heʻeia Kea Harbor', zip: '90299' },
];

function createSearch(launches) {
  const catalog = {
    stations: [],
    waterways: WATERWAYS,
    launches: launches.map((launch, index) => ({
      id: `launch-${index}`,
      kind: launch.name.endsWith('Marina') ? 'marina' : 'ramp',
      waterwayIds: ['ocean'],
      ...launch,
    })),
  };
  return createLaunchSearch(createCatalogIndex(catalog), zipCentroids);
}

const searchLaunches = createSearch(LAUNCHES);
const listNames = (results) => results.map(({ name }) => name);
const findNames = (query, options = {}) => listNames(searchLaunches({ query, ...options }));

describe('matching', () => {
  it.each([
    ['the start of a word', 'vil', 'Vilano Ramp'],
    ['any case and spacing', '  VILANO   ramp ', 'Vilano Ramp'],
    ['any word order', 'point annapolis sandy', 'Sandy Point State Park'],
    ['a waterway', 'severn', 'Truxtun Park'],
    ['a state name', 'landing california', 'Peñasco Landing'],
    ['a state code', 'landing, FL', 'Saint Lucie Landing'],
    ['a wrong letter', 'truxton', 'Truxtun Park'],
    ['a missing letter', 'lighthose', 'Lighthouse Park'],
    ['an extra letter', 'villano', 'Vilano Ramp'],
    ['transposed letters', 'vialno', 'Vilano Ramp'],
    ['a wrong first letter', 'bilano', 'Vilano Ramp'],
    ['two typos in a long word', 'jaksonvile', 'Mayport Ramp'],
    ['a typo in a half-typed word', 'ligth', 'Lighthouse Park'],
    ['a typo in the kind', 'annapolis marnia', 'Bert Jabin Yacht Yard'],
    ['a missing accent', 'penasco', 'Peñasco Landing'],
    ['an added accent', 'viláno', 'Vilano Ramp'],
    ['a missing okina', 'heeia', 'Heʻeia Kea Harbor'],
    ['a missing apostrophe', 'moores', "Moore's Creek Ramp"],
    ['a typographic apostrophe', 'Moore’s', "Moore's Creek Ramp"],
    ['an added possessive', "jabin's", 'Bert Jabin Yacht Yard'],
    ['words run together', 'sandypoint', 'Sandy Point State Park'],
    ['a split word', 'may port', 'Mayport Ramp'],
    ['St. for Saint', 'st. lucie', 'Saint Lucie Landing'],
    ['Saint for St.', 'saint augustine conch', 'Conch House Marina'],
    ['a half-typed Saint for St.', 'conch sain', 'Conch House Marina'],
    ['Street for St.', 'street', '10th St. Ramp'],
    ['Ft. for Fort', 'ft pierce landing', 'Saint Lucie Landing'],
    ['Pt. for Point', 'sandy pt', 'Sandy Point State Park'],
    ['Point for Pt.', 'black point', 'Black Pt. Marina'],
    ['an abbreviation run together', 'stlucie', 'Saint Lucie Landing'],
    ['filler words', 'the public boat ramp at mayport', 'Mayport Ramp'],
    ['a descriptive word that the name lacks', 'sandy point beach', 'Sandy Point State Park'],
    ['a whole name among unknown words', 'vilano oceanside', 'Vilano Ramp'],
    ['part of a name beside an unknown word', 'jabin boys', 'Bert Jabin Yacht Yard'],
    ['the wrong kind beside a name', 'truxtun marina', 'Truxtun Park'],
    ['a number in words', 'tenth', '10th St. Ramp'],
  ])('accepts %s: "%s"', (_, query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });

  it.each([
    'icw',
    'ICW',
    'intracoastal',
    'Intracoastal Waterway',
    'intercoastal',
    'intra',
    'interc',
  ])('finds the Intracoastal under its local name for "%s"', (query) => {
    expect(findNames(query)).toEqual(['Vilano Ramp', 'Lighthouse Park']);
  });

  it.each(['zzzz', 'zzzz marina', 'lake tahoe', 'denver boat ramp', '???', '.*', 'constructor'])(
    'finds nothing for "%s"',
    (query) => {
      expect(findNames(query)).toEqual([]);
    },
  );

  it.each([
    ['vilano public boat ramp saint augustine florida 32084-1234', 'Vilano Ramp'],
    ['conch house marina near st. augustine, fl 32084', 'Conch House Marina'],
    ['boat ramp at truxtun park', 'Truxtun Park'],
  ])('keeps the launch listed at every keystroke of "%s"', (query, expectedName) => {
    for (let length = 4; length <= query.length; length++) {
      const typedText = query.slice(0, length);
      expect(findNames(typedText), typedText).toContain(expectedName);
    }
  });

  it('ignores the words after the twelfth', () => {
    expect(findNames(`${'annapolis '.repeat(12)}truxtun`)).toEqual(findNames('annapolis'));
  });

  it('accepts any text', () => {
    const queries = fc.string({ unit: 'binary', maxLength: MAX_QUERY_LENGTH });
    fc.assert(
      fc.property(fc.oneof(queries, fc.string()), (query) => {
        const names = findNames(query);
        expect(names).toEqual([...new Set(names)]);
      }),
    );
  });
});

describe('kind', () => {
  it.each(['annapolis marina', 'marinas in annapolis'])('reads "%s" as marinas only', (query) => {
    expect(findNames(query)).toEqual(['Bert Jabin Yacht Yard']);
  });

  it.each(['boat ramp fort pierce', 'fort pierce boat launch'])(
    'reads "%s" as ramps only',
    (query) => {
      expect(findNames(query)).toEqual(["Moore's Creek Ramp", 'Saint Lucie Landing']);
    },
  );

  it.each(['marina', 'marinas near me'])('lists the nearest marinas for "%s"', (query) => {
    expect(findNames(query, { origin: FORT_PIERCE })).toEqual([
      'Black Pt. Marina',
      'Conch House Marina',
      'Bert Jabin Yacht Yard',
    ]);
  });

  it('ranks marinas above Maryland for a half-typed "mar"', () => {
    expect(findNames('annapolis mar')[0]).toBe('Bert Jabin Yacht Yard');
  });

  it('finds a ramp that has "marina" in its name', () => {
    expect(findNames('marina del rey')).toEqual(['Marina del Rey Launch Ramp']);
  });

  it('filters by the requested kind', () => {
    expect(findNames('st augustine', { kind: 'marina' })).toEqual(['Conch House Marina']);
  });
});

describe('zip codes', () => {
  it('lists the launches in the zip code, then those within 50 miles, nearest first', () => {
    expect(findNames('32080')).toEqual([
      'Lighthouse Park',
      'Conch House Marina',
      'Shore Drive Ramp',
      'Vilano Ramp',
      'Mayport Ramp',
    ]);
  });

  it.each([
    ' 32080 ',
    '32 080',
    '3 2 0 8 0',
    '32080-1234',
    '32080 1234',
    '320801234',
    '32080-1',
    '３２０８０',
    'zip code 32080',
    'near 32080',
    'FL 32080',
  ])('reads "%s" as 32080', (query) => {
    expect(searchLaunches({ query })).toEqual(searchLaunches({ query: '32080' }));
  });

  it('measures from the zip code rather than from the origin', () => {
    const [lighthousePark] = searchLaunches({ query: '32080', origin: ANNAPOLIS });
    expect(lighthousePark.distanceMi).toBeCloseTo(6.7, 1);
  });

  it('lists the launches around a zip code that has none', () => {
    expect(findNames('20500')).toContain('Truxtun Park');
  });

  it('finds a launch whose zip code has no centroid', () => {
    expect(findNames('90299')[0]).toBe('Heʻeia Kea Harbor');
  });

  it.each(['80202', '00000'])('finds nothing around %s', (query) => {
    expect(findNames(query)).toEqual([]);
  });

  it('matches a partial zip code', () => {
    expect(findNames('322')).toEqual(['Mayport Ramp']);
  });

  it.each([
    ['vilano 32080', 'Vilano Ramp'],
    ['32084 marina', 'Conch House Marina'],
    ['park 32084', 'Lighthouse Park'],
  ])('matches the words of "%s" around its zip code', (query, expectedName) => {
    expect(findNames(query)).toEqual([expectedName]);
  });
});

describe('ranking', () => {
  it('orders equal matches by distance from the origin', () => {
    expect(findNames('st augstine', { origin: { lat: 29.95, lon: -81.3 } })).toEqual([
      'Vilano Ramp',
      'Conch House Marina',
      'Lighthouse Park',
      'Shore Drive Ramp',
    ]);
  });

  it.each([
    ['a whole word above a prefix', 'sand', 'Sand Key Park', 'Sandusky Bay Park'],
    ['a whole name above a part', 'bayview', 'Bayview Ramp', 'Bayview Heights Ramp'],
    ['words in sequence above scattered ones', 'key west', 'Key West Bight', 'West Summer Key'],
  ])('ranks %s, even if farther', (_, query, betterName, nearerName) => {
    const search = createSearch([
      { ...ANNAPOLIS, name: nearerName },
      { ...LOS_ANGELES, name: betterName },
    ]);
    expect(listNames(search({ query, origin: ANNAPOLIS }))).toEqual([betterName, nearerName]);
  });

  it('ranks a home waterway above one that a nearer launch only reaches', () => {
    expect(findNames('tolomato', { origin: ST_AUGUSTINE })[0]).toBe('Vilano Ramp');
  });

  it('returns the 50 nearest launches for a blank query, anywhere on the globe', () => {
    const positions = fc.record({
      lat: fc.integer({ min: -80, max: 80 }),
      lon: fc.integer({ min: -180, max: 180 }),
    });
    const positionLists = fc.array(positions, { minLength: 40, maxLength: 80 });
    fc.assert(
      fc.property(positionLists, positions, (launchPositions, origin) => {
        const search = createSearch(
          launchPositions.map((position) => ({ ...ANNAPOLIS, ...position, name: 'Town Ramp' })),
        );
        const expectedDistances = launchPositions
          .map((position) => getDistanceMi(origin, position))
          .sort((a, b) => a - b)
          .slice(0, 50);
        expect(search({ query: '', origin }).map(({ distanceMi }) => distanceMi)).toEqual(
          expectedDistances.map((distanceMi) => expect.closeTo(distanceMi)),
        );
      }),
    );
  });

  it('has no distance without an origin or a zip code', () => {
    expect(searchLaunches({ query: 'vilano' })[0].distanceMi).toBeNull();
  });
});
