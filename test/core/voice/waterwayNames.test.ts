import { describe, expect, test } from 'vitest';

import catalogJson from '../../../assets/catalog/catalog.json';
import { createCatalogIndex, findLaunchPoint } from '../../../core/catalog/catalogIndex';
import { buildStatusResults } from '../../../core/report/buildStatusResults';
import { requireDefined } from '../../../core/requireDefined';
import { catalogSchema } from '../../../core/schemas/catalog';
import type { Waterway } from '../../../core/schemas/launch';
import { getWaterwayNames } from '../../../core/voice/waterwayNames';
import { buildWaterway } from '../../support/conditionsFixtures';
import { buildRequest } from '../../support/reportRequests';

function listNames(waterways: Waterway[]) {
  return waterways.map((waterway) => getWaterwayNames(waterway, waterways));
}

test.each([
  ['icw', 'Tolomato River', 'AMZ452', 'Intracoastal', 'the Intracoastal'],
  ['river', 'Taylors Creek', 'AMZ158', 'Creek', 'the creek'],
  ['bay', 'Puget Sound, off Shilshole', 'PZZ135', 'Sound', 'the Sound'],
  ['bay', 'Charleston Harbor', 'AMZ330', 'Harbor', 'the harbor'],
  ['bay', 'Indian River at Sebastian', 'AMZ552', 'River', 'the river'],
  ['bay', 'Indian River and Rehoboth Bays', 'ANZ455', 'Bay', 'the bay'],
  ['bay', 'Lake Pontchartrain, south shore', 'GMZ530', 'Lake', 'the lake'],
  ['bay', 'Hampton Roads', 'ANZ638', 'Hampton Roads', 'Hampton Roads'],
  ['bay', 'Tacoma Narrows', 'PZZ135', 'Tacoma Narrows', 'the Tacoma Narrows'],
  ['nearshore', 'Atlantic, off St. Augustine Inlet', 'AMZ452', 'Nearshore', 'the ocean'],
  ['nearshore', 'Gulf of Maine, off Cape Elizabeth', 'ANZ154', 'Nearshore', 'the ocean'],
  ['nearshore', 'Gulf, off Egmont Key', 'GMZ853', 'Nearshore', 'the Gulf'],
  ['nearshore', 'Hawk Channel, off Marathon', 'GMZ043', 'Nearshore', 'Hawk Channel'],
  ['nearshore', 'Lake Erie, off Cedar Point', 'LEZ144', 'Nearshore', 'the lake'],
] as const)('names the %s waterway "%s"', (type, name, zone, title, noun) => {
  expect(listNames([buildWaterway({ type, name, marineZones: [zone] })])).toMatchObject([
    { title, noun },
  ]);
});

test('uses proper names for two waterways of one kind', () => {
  const names = listNames([
    buildWaterway({ id: 'a', type: 'bay', name: 'Muskegon Lake' }),
    buildWaterway({ id: 'b', name: 'Lake Michigan, off Muskegon', marineZones: ['LMZ847'] }),
  ]);

  expect(names.map(({ noun }) => noun)).toEqual(['Muskegon Lake', 'Lake Michigan']);
});

test('keeps the qualifiers of two reaches of one waterway', () => {
  const names = listNames([
    buildWaterway({ id: 'a', type: 'river', name: 'Severn River, above the bridge' }),
    buildWaterway({ id: 'b', type: 'bay', name: 'Severn River, below the bridge' }),
  ]);

  expect(names.map(({ noun }) => noun)).toEqual([
    'the Severn River above the bridge',
    'the Severn River below the bridge',
  ]);
});

describe('every bundled launch', () => {
  const catalog = catalogSchema.parse(catalogJson);
  const index = createCatalogIndex(catalog);
  const launches = catalog.launches.map(({ id }) => requireDefined(findLaunchPoint(index, id), id));

  test.each(['title', 'noun'] as const)('has a distinct %s for each waterway', (field) => {
    const ambiguous = launches.filter(
      ({ waterways }) =>
        new Set(listNames(waterways).map((names) => names[field])).size < waterways.length,
    );

    expect(ambiguous.map(({ id }) => id)).toEqual([]);
  });

  test('without tides has no ocean or Gulf', () => {
    const nouns = launches
      .filter(({ tideStationId }) => tideStationId === null)
      .flatMap(({ waterways }) => listNames(waterways).map(({ noun }) => noun));

    expect(nouns).toContain('the lake');
    expect(nouns.filter((noun) => /ocean|Gulf/.test(noun))).toEqual([]);
  });

  test('has reasons that name each waterway', () => {
    const unnamed = launches.filter((launch) => {
      const results = buildStatusResults(
        buildRequest({ launch, weather: { waveFt: 9, windKt: 30 } }),
      );
      return listNames(launch.waterways).some(
        ({ location }, waterwayIndex) => !results[waterwayIndex].reason.includes(location),
      );
    });

    expect(unnamed.map(({ id }) => id)).toEqual([]);
  });
});
