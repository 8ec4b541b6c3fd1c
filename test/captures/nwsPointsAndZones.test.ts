import { expect, test } from 'vitest';

import { describeCaptures, readCapture, replayAt } from './captures';
import { parsePointMetadata } from '../../server/conditions/feeds/nwsPoints';
import { buildLaunch, buildWaterway } from '../support/conditionsFixtures';

const TIME = '2026-11-02T22:40Z';

describeCaptures('NWS point captures', () => {
  test.each([
    ['points_land_SJU_PRZ001.json', ['/gridpoints/SJU/162,132']],
    ['points_marine_BOX_ANZ236_no-type-field.json', ['/gridpoints/BOX/66,45']],
    ['points_marine_LOT_LMZ741.json', ['/gridpoints/LOT/75,76']],
    ['error_400_point-out-of-bounds.json', []],
  ])('%s leads to the grid requests %j', async (fileName, expectedPaths) => {
    const harness = await replayAt(TIME, { '/points': readCapture(`nws/${fileName}`) });

    await harness.getConditions();

    expect(harness.listRequests('/gridpoints').map(({ url }) => url)).toEqual(expectedPaths);
  });

  test.each([
    ['points_land_SJU_PRZ001.json', 'PRZ001', 'PRC127', 18.4045589],
    ['points_marine_BOX_ANZ236_no-type-field.json', null, null, 41.426994],
    ['points_marine_LOT_LMZ741.json', null, null, 41.8370453],
  ])('%s has land zone %s and county %s', (fileName, landZoneId, countyId, townLat) => {
    expect(parsePointMetadata(readCapture(`nws/${fileName}`))).toMatchObject({
      landZoneId,
      countyId,
      nearestTown: { lat: townLat },
    });
  });
});

describeCaptures('NWS zone captures', () => {
  test.each([
    ['zones_by-point_PZZ740.json', 'PZZ740', 'checked'],
    ['zones_by-point_PZZ740.json', 'PZZ750', 'retired_zone'],
    ['zones_by-point_none.json', 'PZZ750', 'checked'],
  ])('with %s as the zone list, %s is %s', async (fileName, zoneId, expectedCoverage) => {
    const harness = await replayAt(TIME, {
      '/zones': readCapture(`nws/${fileName}`),
      '/alerts': readCapture('nws/alerts_active_empty.json'),
    });
    const launch = buildLaunch({ waterways: [buildWaterway({ marineZones: [zoneId] })] });

    expect((await harness.getWaterway(launch)).warningCoverage).toBe(expectedCoverage);
  });
});
