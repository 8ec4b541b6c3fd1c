import { expect, test } from 'vitest';

import { describeCaptures, readCapture, replayAt } from './captures';
import { LAUNCH } from '../support/feedHarness';

const LAKE_MICHIGAN = 'grid_marine_LOT-75-76_lake-michigan.json';

/** Index 0 of each series is the hour of the capture's `updateTime`. */
async function replayGrid(fileName: string) {
  const body = readCapture(`nws/${fileName}`);
  const { service } = await replayAt(JSON.parse(body).properties.updateTime, {
    '/points': readCapture('nws/points_land_SJU_PRZ001.json'),
    '/gridpoints': body,
  });
  const { conditions } = await service.loadConditions(LAUNCH, { dayCount: 8 });
  return conditions.waterways[0].forecast;
}

describeCaptures('NWS grid captures', () => {
  // Each pair is the file's value for the hour of `updateTime` and for 24 hours later.
  test.each`
    fileName                                             | windKt      | gustKt      | windDirectionDeg | waveFt          | wavePeriodSec
    ${'grid_bay_MTR-87-106_sf-bay_wave-zero.json'}       | ${[8, 3]}   | ${[12, 4]}  | ${[140, 60]}     | ${[null, null]} | ${[null, null]}
    ${'grid_coastal-land_TAE-58-65_full_wave-zero.json'} | ${[7, 6]}   | ${[12, 11]} | ${[170, 340]}    | ${[null, null]} | ${[null, null]}
    ${'grid_coastal_TBW-71-98_tampa_wave-zero.json'}     | ${[5, 5]}   | ${[10, 11]} | ${[40, 270]}     | ${[null, null]} | ${[null, null]}
    ${'grid_inland_TOP-31-80_full.json'}                 | ${[10, 12]} | ${[13, 16]} | ${[180, 180]}    | ${[null, null]} | ${[null, null]}
    ${'grid_marine_AKQ-89-58_chesapeake.json'}           | ${[20, 34]} | ${[27, 47]} | ${[50, 60]}      | ${[4, 6]}       | ${[null, null]}
    ${'grid_marine_DTX-74-149_lake-huron.json'}          | ${[18, 3]}  | ${[20, 4]}  | ${[330, 190]}    | ${[5, 0]}       | ${[7, 4]}
    ${LAKE_MICHIGAN}                                     | ${[6, 6]}   | ${[8, 7]}   | ${[130, 240]}    | ${[2, 0]}       | ${[null, null]}
    ${'grid_marine_SJU-162-132_full.json'}               | ${[16, 14]} | ${[22, 20]} | ${[80, 80]}      | ${[5, 5]}       | ${[7, 7]}
  `('$fileName gives hourly wind and waves', async ({ fileName, ...expected }) => {
    const forecast = await replayGrid(fileName);

    const pairs = Object.keys(expected).map((name) => [
      name,
      [forecast[name][0], forecast[name][24]],
    ]);
    expect(Object.fromEntries(pairs)).toEqual(expected);
  });

  test("San Francisco Bay's all-zero waves are missing data for the whole week", async () => {
    const { waveFt } = await replayGrid('grid_bay_MTR-87-106_sf-bay_wave-zero.json');

    expect(new Set(waveFt)).toEqual(new Set([null]));
  });

  test('visibility is in nautical miles and ends after a day and a half', async () => {
    const { visibilityNm } = await replayGrid('grid_marine_SJU-162-132_full.json');

    expect(visibilityNm[0]).toBeCloseTo(9656.064 / 1852);
    expect(visibilityNm[35]).toBeCloseTo(16093.44 / 1852);
    expect(visibilityNm[36]).toBeNull();
  });

  test('thunder follows probabilityOfThunder', async () => {
    const { thunderPercent } = await replayGrid(LAKE_MICHIGAN);

    expect(thunderPercent.slice(0, 5)).toEqual([17, 20, 24, 39, 54]);
  });

  test('thunder follows the weather layer after probabilityOfThunder ends', async () => {
    const { thunderPercent } = await replayGrid(LAKE_MICHIGAN);

    // A chance of thunderstorms starts on August 19 at 00:00Z, 88 hours after the first hour.
    expect(thunderPercent.slice(87, 89)).toEqual([0, 25]);
  });

  test('numerous showers are not thunder', async () => {
    const { thunderPercent } = await replayGrid('grid_marine_SJU-162-132_full.json');

    expect(thunderPercent[0]).toBe(0);
  });
});
