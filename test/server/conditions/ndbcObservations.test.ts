import { expect, test } from 'vitest';

import { MINUTE_MS } from '../../../core/time/durations';
import { parseStationReport } from '../../../server/conditions/feeds/ndbcObservations';
import { buildStationFile, buildStationRow, SAMPLE_TIME } from '../../support/feedSamples';

const parseRows = (...rows: string[]) => parseStationReport(buildStationFile(...rows), SAMPLE_TIME);

const WINDY_ROW = buildStationRow(30, { WSPD: '10.0' });
const WINDY_KT = expect.closeTo(19.44);

test('each field has the time of its own newest row', () => {
  const report = parseRows(
    buildStationRow(10, { WSPD: '5.0' }),
    buildStationRow(40, { WSPD: '9.0', WVHT: '0.6' }),
  );

  expect(report.windKt.observedAt).toBe(SAMPLE_TIME - 10 * MINUTE_MS);
  expect(report.waveFt.observedAt).toBe(SAMPLE_TIME - 40 * MINUTE_MS);
});

test('zero is a reading', () => {
  expect(parseRows(buildStationRow(10, { WSPD: '0.0' }), WINDY_ROW).windKt.value).toBe(0);
});

test.each(['MM', '99.0', '999', '-99', '-1.0', 'N/A', 'NaN', '0x0', '1e0', '.', '-'])(
  'the value %s is not a reading',
  (text) => {
    expect(parseRows(buildStationRow(10, { WSPD: text }), WINDY_ROW).windKt.value).toEqual(
      WINDY_KT,
    );
  },
);

test.each([
  ['is dated in the future', buildStationRow(-60, { WSPD: '0.0' })],
  ['has an impossible date', buildStationRow(10, { WSPD: '0.0' }).replace('05 15', '04 45')],
  ['lacks a column', buildStationRow(10, { WDIR: '', GST: '0.0' })],
  ['has an extra column', buildStationRow(10, { WDIR: '1 0' })],
])('a row that %s is skipped', (_name, row) => {
  expect(parseRows(row, WINDY_ROW).windKt.value).toEqual(WINDY_KT);
});

test('the newest row wins whatever the row order', () => {
  expect(parseRows(buildStationRow(90, { WSPD: '0.0' }), WINDY_ROW).windKt.value).toEqual(WINDY_KT);
});

test('columns are found by their header names', () => {
  const body = '#YY MM DD hh mm VIS WSPD\r\n2027 05 15 13 50 0.3 10.0\r\n';

  expect(parseStationReport(body, SAMPLE_TIME)).toMatchObject({
    windKt: { value: WINDY_KT },
    visibilityNm: { value: 0.3 },
  });
});

test.each([
  ['an error page', '<html>Not Found</html>', 'no #YY header'],
  ['an empty body', '', 'no #YY header'],
  ['a file that ends after its header', buildStationFile(), 'no valid row'],
])('%s is an error', (_name, body, message) => {
  expect(() => parseStationReport(body, SAMPLE_TIME)).toThrow(message);
});
