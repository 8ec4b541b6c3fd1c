import { expect, test } from 'vitest';

import { listCronItems } from '../../../server/jobs/startJobRunner';
import { createTripTask } from '../../../server/trips/monitorTrips';

test('the trip task is queued each minute, ahead of jobs with the default priority', () => {
  expect(listCronItems([createTripTask({})])).toMatchObject([
    { match: '* * * * *', options: { priority: -1 } },
  ]);
});
