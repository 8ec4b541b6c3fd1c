import {
  buildBoat,
  buildLaunch,
  buildWarning,
  buildWaterway,
  CENTER_CONSOLE,
  parseLocalTime,
} from '../../support/conditionsFixtures';
import type { Situation } from '../../support/reportRequests';

const PONTOON = buildBoat({ name: 'Porch Swing', lengthFt: 22, hull: 'pontoon' });
const JON_BOAT = buildBoat({ name: 'Tin Can', lengthFt: 14, hull: 'jon' });
const BAY_BOAT = buildBoat({ name: 'Redfish', lengthFt: 18, hull: 'bay_boat' });
const CRUISER = buildBoat({ name: 'Long Weekend', lengthFt: 32, hull: 'other' });
const DINGHY = buildBoat({ name: 'Peanut', lengthFt: 8, hull: 'jon' });

const SEVERN = buildWaterway({
  id: 'river',
  name: 'Severn River',
  type: 'river',
  shelterFactor: 0.4,
});
const CHESAPEAKE = buildWaterway({ id: 'bay', name: 'Chesapeake Bay', type: 'bay' });
const TRUXTUN = buildLaunch({ name: 'Truxtun Park', waterways: [SEVERN, CHESAPEAKE] });
const SANDY_POINT = buildLaunch({ name: 'Sandy Point', waterways: [CHESAPEAKE, SEVERN] });
const SANDUSKY = buildLaunch({
  name: 'Shelby Street Ramp',
  waterways: [
    buildWaterway({ id: 'bay', name: 'Sandusky Bay', type: 'bay', shelterFactor: 0.6 }),
    buildWaterway({ name: 'Lake Erie, off Cedar Point', marineZones: ['LEZ144'] }),
  ],
});
const FORT_DE_SOTO = buildLaunch({
  name: 'Fort De Soto',
  waterways: [
    buildWaterway({ id: 'icw', name: 'Boca Ciega Bay', type: 'icw', shelterFactor: 0.3 }),
    buildWaterway({ id: 'bay', name: 'Tampa Bay', type: 'bay', shelterFactor: 0.7 }),
    buildWaterway({ name: 'Gulf, off Egmont Key', marineZones: ['GMZ853'] }),
  ],
});
const SHILSHOLE = buildLaunch({
  name: 'Shilshole Bay Marina',
  kind: 'marina',
  waterways: [buildWaterway({ id: 'bay', name: 'Puget Sound', type: 'bay' })],
});

function buildWind(windKt: number, gustKt: number, windDirectionDeg: number | null = 90) {
  return { windKt, gustKt, windDirectionDeg };
}

function buildWaves(waveFt: number, wavePeriodSec = 7) {
  return { waveFt, wavePeriodSec };
}

function buildEvent(event: string, onset: string, end: string, endDayOffset = 0) {
  return buildWarning({
    event,
    onset: parseLocalTime(onset),
    expires: parseLocalTime(end, endDayOffset),
  });
}

const GALE = { ...buildWind(34, 45, 45), ...buildWaves(11, 9) };
const NO_READINGS = { observed: null, forecast: null };

export const GOLDEN_SITUATIONS: Record<string, Situation> = {
  'Flat calm': { weather: { ...buildWind(1, 2), ...buildWaves(0.3) } },
  'Light air at dawn': { time: '05:45', weather: { ...buildWind(5, 7, 270), ...buildWaves(0.7) } },
  'A pontoon afternoon': {
    launch: TRUXTUN,
    boat: PONTOON,
    time: '14:20',
    weather: { ...buildWind(6, 9, 180), ...buildWaves(0.5, 3) },
  },
  'An evening cruise from a marina': {
    launch: SHILSHOLE,
    boat: CRUISER,
    time: '17:40',
    weather: { ...buildWind(8, 10, 0), ...buildWaves(0.6, 3) },
  },
  'Long easy swell': { boat: CENTER_CONSOLE, weather: buildWaves(2, 11) },
  'Breezy for a big boat': {
    launch: FORT_DE_SOTO,
    boat: CENTER_CONSOLE,
    weather: { ...buildWind(13, 17, 135), ...buildWaves(1.8, 5) },
  },
  'Wind near the limit': {
    launch: SANDY_POINT,
    weather: { ...buildWind(15.6, 19, 315), ...buildWaves(0.9, 3) },
  },
  'Waves near the limit': { launch: SANDUSKY, boat: BAY_BOAT, weather: buildWaves(1.7, 4) },
  'Gusts near the limit': { launch: TRUXTUN, boat: PONTOON, weather: buildWind(12, 24, 300) },
  'Haze near the limit': { launch: SHILSHOLE, boat: CRUISER, weather: { visibilityNm: 2.2 } },
  'Two-foot seas for a skiff': { weather: buildWaves(2) },
  'Two-foot seas for a center console': { boat: CENTER_CONSOLE, weather: buildWaves(2) },
  'Two-foot seas with a bigger boat at home': {
    otherBoats: [CENTER_CONSOLE],
    weather: buildWaves(2.3),
  },
  'A little chop for a pontoon': {
    launch: SANDY_POINT,
    boat: PONTOON,
    weather: buildWaves(1.6, 3),
  },
  'Steep chop for a center console': {
    launch: FORT_DE_SOTO,
    boat: CENTER_CONSOLE,
    weather: { ...buildWind(14, 18, 225), ...buildWaves(3.4, 4) },
  },
  'Big slow swell': { boat: CENTER_CONSOLE, weather: buildWaves(3.8, 13) },
  'Swell too big for a bay boat': { boat: BAY_BOAT, weather: buildWaves(3.9, 12) },
  'Chop for a jon boat': { launch: SANDUSKY, boat: JON_BOAT, weather: buildWaves(1.7, 4) },
  'Small waves for a smaller boat': { launch: TRUXTUN, boat: DINGHY, weather: buildWaves(1.4, 3) },
  'Three different verdicts': { launch: FORT_DE_SOTO, boat: BAY_BOAT, weather: buildWaves(3.2, 6) },
  'Heavy seas without wind': { boat: PONTOON, weather: buildWaves(7, 8) },
  'Rough home water with a calm river': { launch: SANDY_POINT, weather: buildWaves(2.4, 4) },
  'Rough home water with a bigger boat': {
    launch: SHILSHOLE,
    otherBoats: [JON_BOAT, CENTER_CONSOLE],
    weather: buildWaves(2.2, 4),
  },
  'Wind just over the limit': { launch: SANDY_POINT, weather: buildWind(16.2, 20, 0) },
  'Wind for a pontoon': { launch: SANDY_POINT, boat: PONTOON, weather: buildWind(21, 24, 315) },
  'Wind and gusts everywhere': { weather: buildWind(23, 27, 45) },
  'Wind with no direction': { launch: SHILSHOLE, boat: BAY_BOAT, weather: buildWind(24, 24, null) },
  'Too much wind for a jon boat': {
    launch: TRUXTUN,
    boat: JON_BOAT,
    weather: { ...buildWind(27, 30, 270), ...buildWaves(0.8, 3) },
  },
  'Gusts for a pontoon': { launch: SANDY_POINT, boat: PONTOON, weather: buildWind(14, 28, 315) },
  'Gusts at the limit for a skiff': { weather: buildWind(13, 24, 180) },
  'Squally gusts': { launch: SANDUSKY, boat: BAY_BOAT, weather: buildWind(19, 37, 250) },
  'A gale with no warning yet': { weather: GALE },
  'Dense fog that lifts': { launch: TRUXTUN, weather: { visibilityNm: 0.25 }, changes: { 10: {} } },
  'Fog that the forecast missed': { launch: SANDUSKY, observed: { visibilityNm: 0.1 } },
  'Mist all day': { weather: { visibilityNm: 1 } },
  'Haze that clears': {
    launch: SHILSHOLE,
    boat: CRUISER,
    weather: { visibilityNm: 1.5 },
    changes: { 9: {} },
  },
  'A chance of thunderstorms': {
    launch: FORT_DE_SOTO,
    boat: BAY_BOAT,
    time: '14:30',
    weather: { thunderPercent: 40 },
    changes: { 18: {} },
  },
  'Thunderstorms likely': {
    time: '15:15',
    weather: { thunderPercent: 70, ...buildWind(14, 30, 270) },
    changes: { 21: {} },
  },
  'Afternoon thunderstorms ahead': {
    launch: FORT_DE_SOTO,
    boat: BAY_BOAT,
    changes: { 14: { thunderPercent: 60 }, 19: {} },
  },
  'A sea breeze builds': { changes: { 11: buildWind(17, 20), 13: buildWind(22, 26), 20: {} } },
  'Rough outside and wind later': {
    weather: buildWaves(2.3),
    changes: { 13: { ...buildWind(22, 26), ...buildWaves(3) } },
  },
  'Only the open water builds': {
    launch: SANDUSKY,
    boat: BAY_BOAT,
    changes: { 12: buildWaves(2.4, 4) },
  },
  'A calm that ends within the hour': {
    launch: SHILSHOLE,
    changes: { 8: buildWind(26, 30), 24: {} },
  },
  'The forecast is already worse than the station': {
    launch: SHILSHOLE,
    observed: {},
    weather: buildWind(18, 22),
    changes: { 15: {} },
  },
  'Chop that lies down': {
    launch: SANDY_POINT,
    weather: buildWaves(1.7, 3),
    changes: { 15: buildWaves(0.6, 3) },
  },
  'Caution that gets worse': {
    launch: SHILSHOLE,
    boat: PONTOON,
    weather: buildWind(19, 23, 180),
    changes: { 12: buildWind(28, 33, 180) },
  },
  'Wind that eases only a little': {
    launch: SHILSHOLE,
    weather: buildWind(26, 30, 0),
    changes: { 14: buildWind(18, 22, 0) },
  },
  'Blown out until tomorrow': { weather: GALE, changes: { 26: {}, 35: GALE } },
  'Small Craft Advisory': { launch: SANDY_POINT, boat: PONTOON, warnings: [buildWarning()] },
  'Small Craft Advisory with seas to match': {
    weather: { ...buildWind(20, 26, 45), ...buildWaves(6) },
    warnings: [buildEvent('Small Craft Advisory', '04:00', '05:00', 2)],
  },
  'Small Craft Advisory outside only': {
    warnings: [{ ...buildWarning(), waterwayIds: ['nearshore'] }],
  },
  'Small Craft Advisory at a marina': {
    launch: SHILSHOLE,
    boat: CRUISER,
    warnings: [buildEvent('Small Craft Advisory', '04:00', '00:00', 1)],
  },
  'An advisory starts this afternoon': {
    launch: SANDY_POINT,
    boat: PONTOON,
    warnings: [buildEvent('Small Craft Advisory', '16:00', '06:00', 1)],
  },
  'Wind arrives before the advisory': {
    launch: SANDY_POINT,
    changes: { 13: buildWind(22, 26) },
    warnings: [buildEvent('Small Craft Advisory', '16:00', '06:00', 1)],
  },
  'A gale follows the advisory': {
    launch: SANDUSKY,
    boat: CENTER_CONSOLE,
    warnings: [
      buildEvent('Small Craft Advisory', '04:00', '14:00'),
      buildEvent('Gale Warning', '14:00', '10:00', 1),
    ],
  },
  'Special Marine Warning': {
    time: '15:05',
    warnings: [buildEvent('Special Marine Warning', '15:00', '15:45')],
  },
  'Tornado Warning over the ramp': {
    launch: TRUXTUN,
    time: '17:20',
    warnings: [{ ...buildEvent('Tornado Warning', '17:10', '17:50'), scope: 'land' }],
  },
  'Hurricane Warning': {
    launch: FORT_DE_SOTO,
    boat: CRUISER,
    weather: { ...buildWind(55, 75, 135), ...buildWaves(18, 12) },
    warnings: [buildEvent('Hurricane Warning', '02:00', '20:00', 2)],
  },
  'Dense Fog Advisory': {
    launch: TRUXTUN,
    weather: { visibilityNm: 0.8 },
    changes: { 10: {} },
    warnings: [buildEvent('Dense Fog Advisory', '03:00', '10:00')],
  },
  'Low Water Advisory': {
    launch: SANDUSKY,
    boat: PONTOON,
    warnings: [buildEvent('Low Water Advisory', '03:00', '22:00')],
  },
  'No wave data': { weather: { ...buildWind(5, 7, 225), waveFt: null } },
  'No wave data and wind': {
    launch: SANDUSKY,
    boat: BAY_BOAT,
    weather: { ...buildWind(20, 23, 45), waveFt: null },
  },
  'No wind data': { launch: TRUXTUN, weather: { windKt: null, gustKt: null } },
  'Buoys out for the winter': {
    launch: SANDUSKY,
    boat: BAY_BOAT,
    observed: null,
    weather: buildWaves(2.2, 4),
  },
  'Forecast wind only': { launch: SANDUSKY, observed: null, weather: buildWind(19, 22, 270) },
  'Observed wind and forecast waves': {
    launch: TRUXTUN,
    observed: { waveFt: null },
    weather: buildWaves(0.6, 3),
  },
  'No forecast': { launch: TRUXTUN, forecast: null },
  'Warnings unchecked': { warningCoverage: 'unchecked' },
  'A retired marine zone': { launch: SHILSHOLE, warningCoverage: 'retired_zone' },
  'No readings at all': NO_READINGS,
  'Offline with a calm cache': { minutesSinceCheck: 20, hasRefreshFailed: true },
  'Offline with a rough cache': {
    weather: { ...buildWind(22, 25), ...buildWaves(2.3) },
    minutesSinceCheck: 20,
    hasRefreshFailed: true,
  },
  'A cache over three hours old': { minutesSinceCheck: 190, warnings: [buildWarning()] },
  'Cold water': { launch: SANDUSKY, weather: { waterTemperatureF: 48.6 } },
  'Half an hour before sunset': {
    launch: TRUXTUN,
    boat: PONTOON,
    time: '19:40',
    changes: { 35: buildWind(24, 28) },
  },
  'The night before': {
    launch: SANDY_POINT,
    boat: PONTOON,
    time: '21:30',
    weather: { ...buildWind(4, 6, 180), ...buildWaves(0.3, 2) },
  },
  'A 24-hour clock': { launch: SANDY_POINT, uses24HourClock: true, warnings: [buildWarning()] },
};
