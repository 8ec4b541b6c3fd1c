import { expect, test } from 'vitest';

import { describeCaptures, readCapture, replayAt } from './captures';
import { summarizeTides } from '../../core/tides/summarizeTides';
import { TIDES_PATH } from '../support/feedHarness';

async function replayTides(fileName: string, isoTime: string) {
  const harness = await replayAt(isoTime, { [TIDES_PATH]: readCapture(`coops/${fileName}`) });
  const { tides, checkedAt } = await harness.getConditions();
  return summarizeTides(tides, checkedAt);
}

describeCaptures('CO-OPS captures', () => {
  test.each`
    fileName                                               | time                   | trend        | highTime               | highMeters | lowTime                | lowMeters
    ${'hilo_8447435_chatham_gmt_m_dst-change.json'}        | ${'2026-11-01T00:00Z'} | ${'falling'} | ${'2026-11-01T09:31Z'} | ${1.424}   | ${'2026-11-01T03:55Z'} | ${-0.028}
    ${'hilo_8729840_pensacola_diurnal_gmt_m.json'}         | ${'2026-11-16T22:00Z'} | ${'rising'}  | ${'2026-11-17T08:34Z'} | ${0.38}    | ${'2026-11-17T19:50Z'} | ${0.068}
    ${'hilo_9410166_subordinate_gmt_m.json'}               | ${'2026-11-02T13:00Z'} | ${'slack'}   | ${'2026-11-02T23:26Z'} | ${1.482}   | ${'2026-11-02T17:57Z'} | ${0.848}
    ${'hilo_9410170_san-diego_mixed_reference_gmt_m.json'} | ${'2026-11-02T20:00Z'} | ${'rising'}  | ${'2026-11-02T23:30Z'} | ${1.544}   | ${'2026-11-03T06:36Z'} | ${0.072}
  `('$fileName gives the next high and low', async (row) => {
    expect(await replayTides(row.fileName, row.time)).toMatchObject({
      trend: row.trend,
      nextHigh: {
        time: Date.parse(row.highTime),
        heightFt: expect.closeTo(row.highMeters / 0.3048),
      },
      nextLow: { time: Date.parse(row.lowTime), heightFt: expect.closeTo(row.lowMeters / 0.3048) },
    });
  });

  // Recorded in feet or local time, which the fetcher never requests, so heights are not compared.
  test.each`
    fileName                                                        | time                   | highTime               | lowTime
    ${'hilo_8443970_boston_semidiurnal_gmt_ft.json'}                | ${'2026-11-29T10:00Z'} | ${'2026-11-29T19:38Z'} | ${'2026-11-29T13:23Z'}
    ${'hilo_8518750_battery_2026-09_lstldt_ft.json'}                | ${'2026-09-01T08:00Z'} | ${'2026-09-01T11:28Z'} | ${'2026-09-01T18:08Z'}
    ${'hilo_8518750_battery_semidiurnal_lstldt_ft_dst-change.json'} | ${'2022-11-05T22:00Z'} | ${'2022-11-06T06:21Z'} | ${'2022-11-06T01:09Z'}
  `('$fileName gives its rows in order', async ({ fileName, time, highTime, lowTime }) => {
    expect(await replayTides(fileName, time)).toMatchObject({
      nextHigh: { time: Date.parse(highTime) },
      nextLow: { time: Date.parse(lowTime) },
    });
  });

  test.each([
    'error_9410166_subordinate_asked-hourly.json',
    'error_great-lakes_no-mllw.json',
    'error_invalid-station.json',
    'error_no-data.json',
    'error_throttled_403_UNSURE.json',
  ])('%s with HTTP 200 is a failed fetch, not "no tides"', async (fileName) => {
    expect((await replayTides(fileName, '2026-11-02T13:00Z')).status).toBe('unavailable');
  });
});
