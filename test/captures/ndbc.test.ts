import { expect, test } from 'vitest';

import { describeCaptures, readCapture, replayAt } from './captures';
import { getSkiffVerdicts } from '../support/feedHarness';

async function replayStation(fileName: string, isoTime: string) {
  const harness = await replayAt(isoTime, {
    '/data/realtime2': readCapture(`ndbc/${fileName}`),
    '/alerts': readCapture('nws/alerts_active_empty.json'),
  });
  return harness.getConditions();
}

function summarizeObservations([observation]) {
  if (!observation) return null;
  const clockTime = new Date(observation.observedAt).toISOString().slice(11, 16);
  return `${observation.value.toFixed(2)} at ${clockTime}`;
}

describeCaptures('NDBC captures', () => {
  // Each value is the file's m/s x 1.94384 or m / 0.3048, with the time of its row.
  test.each`
    fileName                                         | time                   | windKt              | gustKt              | waveFt
    ${'realtime2_41043_offshore_45days.txt'}         | ${'2026-10-10T21:25Z'} | ${'15.55 at 20:50'} | ${'19.44 at 20:50'} | ${'4.59 at 20:50'}
    ${'realtime2_41053_san-juan_45days.txt'}         | ${'2026-10-10T21:25Z'} | ${'11.66 at 21:00'} | ${'17.49 at 21:00'} | ${'3.28 at 19:10'}
    ${'realtime2_42043_wind-without-gust.txt'}       | ${'2026-12-28T14:20Z'} | ${'7.78 at 14:00'}  | ${null}             | ${null}
    ${'realtime2_44013_boston_45days.txt'}           | ${'2022-06-05T13:20Z'} | ${'5.83 at 13:00'}  | ${'7.78 at 13:00'}  | ${'1.64 at 12:50'}
    ${'realtime2_46042_monterey_strong-wind.txt'}    | ${'2026-12-28T18:30Z'} | ${'25.27 at 18:10'} | ${'31.10 at 18:10'} | ${'8.86 at 17:50'}
    ${'realtime2_46258_waves-only.txt'}              | ${'2026-11-02T22:45Z'} | ${null}             | ${null}             | ${'4.59 at 22:26'}
    ${'realtime2_EBSW1_nos-seattle_no-wind.txt'}     | ${'2026-12-28T18:30Z'} | ${null}             | ${null}             | ${null}
    ${'realtime2_HCGN7_nos-hatteras_gale-gusts.txt'} | ${'2026-12-28T18:30Z'} | ${'27.02 at 18:00'} | ${'35.96 at 18:00'} | ${null}
    ${'realtime2_TSHF1_stale-calm.txt'}              | ${'2026-12-01T21:00Z'} | ${'0.00 at 20:48'}  | ${'2.92 at 20:48'}  | ${null}
  `("$fileName gives each field's newest value", async ({ fileName, time, ...expected }) => {
    const [{ observations }] = (await replayStation(fileName, time)).waterways;

    expect({
      windKt: summarizeObservations(observations.windKt),
      gustKt: summarizeObservations(observations.gustKt),
      waveFt: summarizeObservations(observations.waveFt),
    }).toEqual(expected);
  });

  test('reads wind direction, wave period and water temperature', async () => {
    const conditions = await replayStation(
      'realtime2_44013_boston_45days.txt',
      '2022-06-05T13:20Z',
    );

    expect(conditions.waterways[0].observations).toMatchObject({
      windKt: [{ directionDeg: 280 }],
      waveFt: [{ periodSec: 7 }],
      waterTemperatureF: [{ value: 57.02 }, { value: 57.02 }],
      visibilityNm: [],
    });
  });

  test('the dead station TSHF1, with no other source, gives unknown', async () => {
    const conditions = await replayStation('realtime2_TSHF1_stale-calm.txt', '2026-12-28T18:30Z');

    expect(conditions.waterways[0].observations.windKt).toEqual([]);
    expect(getSkiffVerdicts(conditions)).toEqual(['unknown']);
  });

  test('gale gusts at Hatteras give No-go without any wave data', async () => {
    const fileName = 'realtime2_HCGN7_nos-hatteras_gale-gusts.txt';

    expect(getSkiffVerdicts(await replayStation(fileName, '2026-12-28T18:30Z'))).toEqual(['nogo']);
  });
});
