import { describe, expect, it } from 'vitest';

import { assessWaterway } from './support';
import { listWarnings, rateWarning } from '../../../core/verdict/warnings';
import {
  buildConditions,
  buildWarning,
  NOW,
  parseLocalTime,
  RIVER,
} from '../../support/conditionsFixtures';

function rateOnEachType(scope, event) {
  return ['river', 'icw', 'bay', 'nearshore'].map((type) => rateWarning({ scope, event }, type));
}

describe('rateWarning', () => {
  it.each([
    'Small Craft Advisory',
    'Small Craft Advisory for Hazardous Seas',
    'Brisk Wind Advisory',
    'Gale Warning',
    'Heavy Freezing Spray Warning',
    'Unfamiliar Warning',
  ])('rates a marine %s No-go on open water only', (event) => {
    expect(rateOnEachType('marine', event)).toEqual(['caution', 'caution', 'nogo', 'nogo']);
  });

  it.each(['Gale Watch', 'Dense Fog Advisory', 'Marine Weather Statement', 'Unfamiliar Event'])(
    'rates a marine %s Caution',
    (event) => {
      expect(rateOnEachType('marine', event)).toEqual(Array(4).fill('caution'));
    },
  );

  it.each([
    'Wind Advisory',
    'Lake Wind Advisory',
    'High Wind Warning',
    'Blizzard Warning',
    'Snow Squall Warning',
    'Dense Fog Advisory',
    'Flash Flood Warning',
    'Tornado Watch',
    'Severe Thunderstorm Watch',
    'Tropical Storm Watch',
    'Hurricane Watch',
    'Storm Surge Watch',
    'Tsunami Advisory',
  ])('rates a land %s Caution', (event) => {
    expect(rateOnEachType('land', event)).toEqual(Array(4).fill('caution'));
  });

  it.each([
    'Heat Advisory',
    'Frost Advisory',
    'Rip Current Statement',
    'Winter Storm Warning',
    'Wind Chill Advisory',
    'Red Flag Warning',
  ])('ignores a land %s', (event) => {
    expect(rateOnEachType('land', event)).toEqual(Array(4).fill('go'));
  });
});

describe('a warning', () => {
  it.each([
    ['applies from its onset', { onset: NOW }, 'nogo'],
    ['does not apply before its onset', { onset: NOW + 1 }, 'go'],
    ['applies until its end', { expires: NOW + 1 }, 'nogo'],
    ['does not apply at its end', { expires: NOW }, 'go'],
    ['does not apply to another waterway', { waterwayIds: ['bay'] }, 'go'],
  ])('%s', (_, overrides, verdict) => {
    expect(assessWaterway({ warnings: [buildWarning(overrides)] }).verdict).toBe(verdict);
  });
});

describe('the limiting warning', () => {
  it.each([
    ['Marine Weather Statement', 'Small Craft Advisory'],
    ['Small Craft Advisory', 'Gale Warning'],
    ['Gale Warning', 'Special Marine Warning'],
  ])('of a %s and a %s is the latter, in either order', (weakerEvent, strongerEvent) => {
    const pair = [buildWarning({ event: weakerEvent }), buildWarning({ event: strongerEvent })];
    const events = [pair, pair.toReversed()].map(
      (warnings) => assessWaterway({ waterway: RIVER, warnings }).limitingWarning.event,
    );
    expect(events).toEqual([strongerEvent, strongerEvent]);
  });

  it('of two equal events is the one that ends last', () => {
    const longerWarning = buildWarning({ expires: parseLocalTime('22:00') });
    expect(
      assessWaterway({ warnings: [buildWarning(), longerWarning, buildWarning()] }).limitingWarning,
    ).toBe(longerWarning);
  });

  it('is never an irrelevant land event', () => {
    const warnings = [buildWarning({ event: 'Heat Advisory', scope: 'land' })];
    expect(assessWaterway({ warnings }).limitingWarning).toBeNull();
  });
});

describe('listWarnings', () => {
  function listEvents(warnings) {
    const conditions = buildConditions({ warnings: warnings.map(buildWarning) });
    return listWarnings(conditions, NOW).map(({ event }) => event);
  }

  it('orders warnings in force before upcoming ones, then by severity', () => {
    const events = listEvents([
      { event: 'Gale Warning', onset: parseLocalTime('16:00') },
      { event: 'Dense Fog Advisory' },
      { event: 'Small Craft Advisory', onset: NOW },
    ]);
    expect(events).toEqual(['Small Craft Advisory', 'Dense Fog Advisory', 'Gale Warning']);
  });

  it('orders equally severe upcoming warnings by onset', () => {
    const events = listEvents([
      { event: 'Gale Watch', onset: parseLocalTime('16:00') },
      { event: 'Dense Fog Advisory', onset: parseLocalTime('12:00') },
    ]);
    expect(events).toEqual(['Dense Fog Advisory', 'Gale Watch']);
  });

  it('keeps a warning that starts now before a stronger upcoming one', () => {
    const events = listEvents([
      { event: 'Dense Fog Advisory', onset: NOW },
      { event: 'Gale Warning', onset: NOW + 1 },
    ]);
    expect(events).toEqual(['Dense Fog Advisory', 'Gale Warning']);
  });

  it('omits an ended warning', () => {
    expect(listEvents([{ expires: NOW }])).toEqual([]);
  });

  it('omits an irrelevant land event', () => {
    expect(listEvents([{ event: 'Frost Advisory', scope: 'land' }])).toEqual([]);
  });
});
