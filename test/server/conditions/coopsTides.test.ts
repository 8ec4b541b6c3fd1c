import { expect, test } from 'vitest';

import { HOUR_MS } from '../../../core/time/durations';
import { parseTideEvents, tidesFeed } from '../../../server/conditions/feeds/coopsTides';
import { buildPrediction, SAMPLE_TIME } from '../../support/feedSamples';

const parseBody = (body: object) => parseTideEvents(JSON.stringify(body), '8720554', SAMPLE_TIME);

test('requests highs and lows from yesterday, in GMT and meters', () => {
  const [, query] = tidesFeed.buildRequest('TWC1165', SAMPLE_TIME).path.split('?');

  expect(Object.fromEntries(new URLSearchParams(query))).toMatchObject({
    station: 'TWC1165',
    interval: 'hilo',
    datum: 'MLLW',
    begin_date: '20270514',
    time_zone: 'gmt',
    units: 'metric',
  });
});

test('reads times as UTC and converts meters to feet', () => {
  expect(parseBody({ predictions: [buildPrediction(2, 'L', '-0.3048')] })).toEqual([
    { stationId: '8720554', time: SAMPLE_TIME + 2 * HOUR_MS, heightFt: -1, type: 'L' },
  ]);
});

test.each([{ v: '' }, { v: '999' }, { t: '2027-05-15' }, { type: 'X' }])(
  'a row with %j is dropped alone',
  (fields) => {
    const predictions = [{ ...buildPrediction(2, 'L'), ...fields }, buildPrediction(8, 'H')];

    expect(parseBody({ predictions })).toMatchObject([{ type: 'H' }]);
  },
);

test.each([
  [{ error: { message: ' No Predictions data was found.' } }, 'CO-OPS error: No Predictions'],
  [{ predictions: [] }, 'no future tide'],
  [{ predictions: [buildPrediction(-2, 'H')] }, 'no future tide'],
])('the body %j is an error', (body, message) => {
  expect(() => parseBody(body)).toThrow(message);
});
