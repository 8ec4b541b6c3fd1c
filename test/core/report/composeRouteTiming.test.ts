import { expect, test } from 'vitest';

import { buildTodayReport } from '../../../core/report/buildTodayReport';
import { checkRoute } from '../../../core/report/checkRoute';
import { composeRouteTiming } from '../../../core/report/composeRouteTiming';
import { buildConditions, NOW, parseLocalTime, SKIFF } from '../../support/conditionsFixtures';

test.each([
  [['river', 'nearshore'], '14:00', 'Expect No-go on the ocean by 2 pm.'],
  [['river', 'nearshore'], '07:00', 'Expect No-go on the ocean within the hour.'],
  [['bay', 'nearshore'], '14:00', 'Expect No-go on the ocean by 2 pm.'],
  [['river', 'icw'], '14:00', null],
])('the route %j with 2.5 ft seas from %s gives %j', (waterwayIds, clockTime, expected) => {
  const getForecast = (time) => (time < parseLocalTime(clockTime) ? {} : { waveFt: 2.5 });
  const request = { conditions: buildConditions({ forecast: getForecast }), boat: SKIFF, now: NOW };

  expect(composeRouteTiming(request, checkRoute(buildTodayReport(request), waterwayIds))).toBe(
    expected,
  );
});
