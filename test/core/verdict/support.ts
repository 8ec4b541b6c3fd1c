import { assessCurrent } from '../../../core/verdict/assessCurrent';
import { buildConditions, NEARSHORE, NOW, SKIFF } from '../../support/conditionsFixtures';

/** Assesses one waterway, by default nearshore for a 16 ft skiff at the time of the check. */
export function assessWaterway({
  waterway = NEARSHORE,
  boat = SKIFF,
  now = NOW,
  hasRefreshFailed = undefined,
  ...options
} = {}) {
  return assessCurrent(
    { conditions: buildConditions(options), boat, now, hasRefreshFailed },
    waterway,
  );
}
