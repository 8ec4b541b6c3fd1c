import { screen, within } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { Share } from 'react-native';

import { pressButton, pressElement, pressTestId } from './support/actions';
import { api } from './support/api';
import { advanceTime } from './support/device';
import { renderApp } from './support/renderApp';
import {
  expectVerdict,
  ICW_CARD,
  NEARSHORE_CARD,
  NEARSHORE_ID,
  VILANO_ACCOUNT,
} from './support/today';
import { MINUTE_MS } from '../../core/time/durations';
import {
  buildCalendar,
  buildWarning,
  CENTER_CONSOLE,
  type ConditionsOptions,
  NOW,
  parseLocalTime,
} from '../support/conditionsFixtures';

function set24HourClock(uses24hourClock: boolean) {
  (useCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
}

function renderToday(conditions: ConditionsOptions = {}, account = VILANO_ACCOUNT) {
  api.state.conditions = conditions;
  return renderApp({ account });
}

function buildCalendarWithOffset(minutes: number) {
  return { ...buildCalendar(), offsets: [{ start: 0, minutes, abbreviation: 'CDT' }] };
}

beforeEach(() => set24HourClock(false));

describe('verdicts', () => {
  test('the headline names the home waterway when another is worse', async () => {
    await renderToday({ observed: { waveFt: 2 } });

    expect(screen.getByTestId('today.headline.title')).toHaveTextContent('Go on the Intracoastal');
  });

  test('a card has its waterway, verdict and reason as one accessible name', async () => {
    await renderToday({ observed: { waveFt: 2 } });

    const reason = screen.getByTestId(`${NEARSHORE_CARD}.reason`).props.children;
    expect(screen.getByTestId(NEARSHORE_CARD)).toHaveAccessibleName(`Nearshore, No-go: ${reason}`);
  });

  test('a card shows its readings and their age', async () => {
    await renderToday({ observed: { waveFt: 2 } });

    expect(screen.getByTestId(ICW_CARD)).toHaveTextContent(
      /Wind8 ktGust11 ktWave0\.6 ftVisibility9 nmObserved 12 min ago/,
    );
  });

  test('a missing reading is a dash', async () => {
    await renderToday({ observed: { visibilityNm: null }, forecast: { visibilityNm: null } });

    expect(screen.getByTestId(`${ICW_CARD}.visibility`)).toHaveTextContent('Visibility—');
  });

  test('a card without station data is labeled as a forecast', async () => {
    await renderToday({ observed: null });

    expect(screen.getByTestId(`${ICW_CARD}.age`)).toHaveTextContent('Forecast, checked just now');
  });

  test('cold water adds life jacket advice', async () => {
    await renderToday({ observed: { waterTemperatureF: 48 } });

    expect(screen.getByTestId('today.coldWater')).toHaveTextContent(/life jacket/);
  });

  test('Share passes the launch and the verdicts to the share sheet', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderToday({ observed: { waveFt: 2 } });

    await pressButton('Share');

    expect(shareSpy).toHaveBeenCalledWith({
      message: expect.stringMatching(/Vilano Ramp.*No-go/s),
    });
  });

  test('without a boat, Today leads to the boat form', async () => {
    await renderToday({}, { ...VILANO_ACCOUNT, boats: [] });

    await pressButton('Add a boat');

    expect(screen.getByTestId('boatForm.screen')).toBeOnTheScreen();
  });
});

describe('Why sheet', () => {
  beforeEach(async () => {
    await renderToday({ observed: { waveFt: 2 }, forecast: { waveFt: 2 } });
    await pressTestId(NEARSHORE_CARD);
  });

  test('rates each factor', () => {
    expectVerdict('why.factor.wave', 'No-go');
    expectVerdict('why.factor.wind', 'Go');
  });

  test('names the source of a reading with its distance and age', () => {
    expect(screen.getByText('St. Augustine buoy, 15 mi · 12 min ago')).toBeOnTheScreen();
  });

  test("shows that waterway's own best window", () => {
    expect(screen.getByTestId('why.window.title')).toHaveTextContent('No good window today.');
  });

  test('gives the verdict for the other boats', () => {
    expectVerdict(`why.boat.${CENTER_CONSOLE.id}`, 'Go');
  });

  test('hides the screen behind it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('pickers', () => {
  const account = { ...VILANO_ACCOUNT, favoriteIds: ['fl-vilano-ramp', 'md-truxtun-park'] };

  test('a boat switch changes the verdicts without waiting for a response', async () => {
    await renderToday({ observed: { waveFt: 2 } });
    api.pauseResponses();

    await pressTestId('today.boatPicker');
    await pressElement(screen.getByRole('radio', { name: /Second Wind/ }));

    expectVerdict(NEARSHORE_CARD, 'Go');
  });

  test("a launch switch shows that launch's waterways", async () => {
    await renderToday({}, account);

    await pressTestId('today.launchPicker');
    await pressElement(screen.getByRole('radio', { name: /Truxtun Park/ }));

    expect(await screen.findByTestId('today.card.annapolis-bay')).toBeOnTheScreen();
  });

  test('removing the active launch shows the next favorite', async () => {
    await renderToday({}, account);

    await pressTestId('today.launchPicker');
    await pressButton('Remove Vilano Ramp');
    await pressTestId('confirmation.confirm');

    expect(
      await screen.findByRole('radio', { name: /Truxtun Park/, checked: true }),
    ).toBeOnTheScreen();
  });

  test('a favorite that left the catalog is reported instead of its cached verdicts', async () => {
    await renderToday();
    api.state.catalog = { ...api.state.catalog, launchesById: new Map() };

    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByText('This launch is no longer listed')).toBeOnTheScreen();
    expect(screen.queryByTestId('today.headline')).toBeNull();
  });
});

describe('best window', () => {
  const getBuildingWind = (time: number) => ({ windKt: time < parseLocalTime('13:00') ? 8 : 22 });

  test('ends when the forecast worsens', async () => {
    await renderToday({ forecast: getBuildingWind });

    expect(screen.getByTestId('today.window.title')).toHaveTextContent('Now to 1 pm');
  });

  test('the band has a text alternative', async () => {
    await renderToday({ forecast: getBuildingWind });

    expect(screen.getByLabelText('Go until 1 pm, Caution until 8:10 pm')).toBeOnTheScreen();
  });

  test("after sunset the band starts at tomorrow's sunrise", async () => {
    jest.setSystemTime(parseLocalTime('21:00'));
    await renderToday();

    expect(screen.getByTestId('today.window')).toHaveTextContent(/tomorrow.*Sunrise/i);
  });
});

describe('tide', () => {
  test('shows the trend and the next events in order', async () => {
    await renderToday();

    expect(screen.getByTestId('today.tide')).toHaveTextContent(
      /RisingHigh · 4\.8 ft10:00 amLow · 0\.3 ft4:12 pm$/,
    );
  });

  test('marks an event that is tomorrow', async () => {
    jest.setSystemTime(parseLocalTime('21:00'));
    await renderToday();

    expect(screen.getByTestId('today.tide.low')).toHaveTextContent(/4:36 amtomorrow$/);
  });

  test.each([
    ['no_station', 'No tides here'],
    ['unavailable', "Couldn't get the tides right now"],
  ] as const)('status %s reads "%s"', async (status, message) => {
    await renderToday({ tides: { status, events: [] } });

    expect(within(screen.getByTestId('today.tide')).getByText(message)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  const buildAdvisory = (overrides = {}) =>
    buildWarning({ waterwayIds: [NEARSHORE_ID], ...overrides });

  test('a checked zone without warnings says so', async () => {
    await renderToday();

    expect(screen.getByText('No warnings for these waters')).toBeOnTheScreen();
  });

  test.each(['unchecked', 'retired_zone'] as const)(
    'coverage %s is not "no warnings"',
    async (warningCoverage) => {
      await renderToday({ warningCoverage });

      expect(screen.getByTestId('today.warnings')).toHaveTextContent(
        /^\W*Couldn't check for warnings/,
      );
    },
  );

  test('a warning in force shows its end and headline', async () => {
    await renderToday({ warnings: [buildAdvisory()] });

    expect(screen.getByTestId('today.warning')).toHaveTextContent(
      /In effect until 6:00 pmSmall Craft Advisory issued by NWS Jacksonville FL/,
    );
  });

  test('an upcoming warning shows its start', async () => {
    const period = { onset: parseLocalTime('16:00'), expires: parseLocalTime('04:00', 1) };
    await renderToday({ warnings: [buildAdvisory(period)] });

    expect(screen.getByText('From 4:00 pm to 4:00 am tomorrow')).toBeOnTheScreen();
  });

  test('a tap shows the full text, reflowed within paragraphs', async () => {
    const text = '* WHAT...Winds 20 to\n25 kt.\n\n* WHERE...Coastal\nwaters.\n- Inlets too.';
    await renderToday({ warnings: [buildAdvisory({ text })] });

    await pressTestId('today.warning');

    expect(screen.getByTestId('warning.text').props.children).toBe(
      '* WHAT...Winds 20 to 25 kt.\n\n* WHERE...Coastal waters.\n- Inlets too.',
    );
  });
});

describe('clock times', () => {
  const deviceOffsetMinutes = -new Date(NOW).getTimezoneOffset();

  test("follow the device's 24-hour setting", async () => {
    set24HourClock(true);
    await renderToday();

    expect(screen.getByTestId('today.tide.low')).toHaveTextContent(/16:12$/);
  });

  test("name the launch's zone when the device's differs", async () => {
    await renderToday({ calendar: buildCalendarWithOffset(deviceOffsetMinutes - 60) });

    expect(screen.getByTestId('today.subtitle')).toHaveTextContent(/ CDT$/);
  });

  test("omit the zone when it is the device's", async () => {
    await renderToday({ calendar: buildCalendarWithOffset(deviceOffsetMinutes) });

    expect(screen.getByTestId('today.subtitle')).toHaveTextContent(/ [ap]m$/);
  });
});
