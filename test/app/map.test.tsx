import { act, screen, within } from '@testing-library/react-native';
import { Asset } from 'expo-asset';

import { pressButton, pressTestId } from './support/actions';
import { api } from './support/api';
import { advanceTime, resumeApp } from './support/device';
import { deviceLocation } from './support/location';
import { nativeCamera, nativeMap, nativeSource } from './support/maplibre';
import { renderApp } from './support/renderApp';
import catalog from '../../assets/catalog/catalog.json';
import { MAX_ZOOM } from '../../src/features/map/camera';
import { setAppearance } from '../../src/store/preferencesStore';
import { PALETTES } from '../../src/theme/palettes';
import { SKIFF } from '../support/conditionsFixtures';

const ACCOUNT = { boats: [SKIFF], favoriteIds: ['md-truxtun-park', 'fl-vilano-ramp'] };
const SEATTLE = { lat: 47.6, lon: -122.4 };
const LONDON = { lat: 51.5, lon: -0.1 };
const NATION_CENTER = [-96, 38];
const ST_AUGUSTINE = [-81.3, 29.9];
const CLUSTER = createFeature(ST_AUGUSTINE, { cluster_id: 7, point_count: 2 });

const loadAssets = jest.spyOn(Asset, 'loadAsync');
loadAssets.mockImplementation(async (fileUrls) => fileUrls.map((localUri) => ({ localUri })));

function createFeature(coordinates: number[], properties: object) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

function getLaunchPosition(launchId: string) {
  const { lon, lat } = catalog.launches.find(({ id }) => id === launchId)!;
  return [lon, lat];
}

function getProps(testID: string) {
  return screen.getByTestId(testID, { includeHiddenElements: true }).props;
}

function getPin(launchId: string) {
  const { features } = JSON.parse(getProps('maplibre.Source.launches').data);
  return features.find(({ properties }) => properties.launchId === launchId);
}

function getCamera() {
  return nativeCamera.easeTo.mock.lastCall?.[0] ?? getProps('maplibre.Camera').initialViewState;
}

/** A view that reaches `radius` degrees from `center`. */
function createViewState([lon, lat]: number[], radius = 0.001) {
  const bounds = [lon - radius, lat - radius, lon + radius, lat + radius];
  return { center: [lon, lat], zoom: 11, bounds };
}

async function emitEvent(testID: string, handlerName: string, nativeEvent?: object) {
  await act(async () => getProps(testID)[handlerName]({ nativeEvent }));
}

async function renderMap(account?: typeof ACCOUNT) {
  await renderApp({ account });
  if (!account) await pressTestId('welcome.browse');
  await pressTestId('tab.Map');
}

async function renderLoadedMap(account?: typeof ACCOUNT) {
  nativeMap.getViewState.mockResolvedValue(createViewState(ST_AUGUSTINE));
  await renderMap(account);
  await emitEvent('map.canvas', 'onDidFinishLoadingMap');
}

function pressFeatures(features: object[], lngLat = ST_AUGUSTINE) {
  return emitEvent('maplibre.Source.launches', 'onPress', { features, lngLat });
}

function enableLocation(position: typeof SEATTLE) {
  Object.assign(deviceLocation, { permission: 'granted', position });
}

describe('loading', () => {
  test('does not mount the map before its tab is opened', async () => {
    await renderApp({ account: ACCOUNT });

    expect(screen.queryByTestId('map.screen', { includeHiddenElements: true })).toBeNull();
  });

  test('shows progress until the map has loaded', async () => {
    await renderMap();

    expect(screen.getByText('Loading the map…')).toBeVisible();
  });

  test('reads tiles and glyphs from bundled files', async () => {
    await renderLoadedMap();

    expect(getProps('map.canvas').mapStyle).toMatchObject({
      glyphs: 'file:///bundle/glyphs.pbf',
      sources: { basemap: { url: 'mbtiles:///bundle/basemap.mbtiles' } },
    });
  });

  test('shows the attribution', async () => {
    await renderLoadedMap();

    expect(screen.getByText(/Not for navigation · GSHHG · GeoNames/)).toBeVisible();
  });
});

describe('failures', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementationOnce(() => {}));

  test('keeps search available when the renderer fails', async () => {
    await renderMap();
    await emitEvent('map.canvas', 'onDidFailLoadingMap');

    expect(screen.getByText('The map didn’t load')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Search ramps and marinas' })).toBeVisible();
  });

  test('recovers on retry after the tiles could not be copied', async () => {
    loadAssets.mockRejectedValueOnce(new Error('No space left on device'));
    await renderMap();
    await pressButton('Try again');

    expect(screen.getByTestId('map.canvas')).toBeVisible();
  });
});

describe('centering', () => {
  test('prefers the device', async () => {
    enableLocation(SEATTLE);
    await renderLoadedMap(ACCOUNT);

    expect(getCamera().center).toEqual([SEATTLE.lon, SEATTLE.lat]);
    expect(screen.queryByTestId('map.locationOff')).toBeNull();
  });

  test('uses the last saved launch without a position', async () => {
    await renderLoadedMap(ACCOUNT);

    expect(getCamera().center).toEqual(getLaunchPosition('fl-vilano-ramp'));
  });

  test('shows the nation without a position or a saved launch', async () => {
    await renderLoadedMap();

    expect(getCamera().center).toEqual(NATION_CENTER);
  });

  test('ignores a device outside the covered area', async () => {
    enableLocation(LONDON);
    await renderLoadedMap();

    expect(getCamera().center).toEqual(NATION_CENTER);
  });

  test('ignores a position that arrives after the user has panned', async () => {
    await renderLoadedMap();
    await emitEvent('map.canvas', 'onRegionWillChange', { userInteraction: true });
    enableLocation(SEATTLE);
    await resumeApp();

    expect(screen.queryByTestId('map.locationOff')).toBeNull();
    expect(nativeCamera.easeTo).not.toHaveBeenCalled();
  });
});

describe('controls', () => {
  test('the location banner opens search', async () => {
    await renderLoadedMap();
    await pressButton('Location off — search instead.');

    expect(screen.getByTestId('search.screen')).toBeVisible();
  });

  test('locate asks for permission and centers on the device', async () => {
    deviceLocation.position = SEATTLE;
    await renderLoadedMap();
    await emitEvent('map.canvas', 'onRegionWillChange', { userInteraction: true });
    await pressButton('Show my location');

    expect(getCamera().center).toEqual([SEATTLE.lon, SEATTLE.lat]);
  });

  test('locate explains that the device is outside the covered area', async () => {
    enableLocation(LONDON);
    await renderLoadedMap();
    await pressButton('Show my location');

    expect(screen.getByTestId('toast')).toHaveTextContent(/covers the US coasts/);
  });

  test.each([
    ['Zoom in', 12],
    ['Zoom out', 10],
  ])('%s changes zoom 11 to %d', async (buttonName, expectedZoom) => {
    await renderLoadedMap();
    await pressButton(buttonName);

    expect(getCamera()).toMatchObject({ center: ST_AUGUSTINE, zoom: expectedZoom });
  });

  test('the spoken summary follows the view', async () => {
    await renderLoadedMap();
    const viewState = createViewState(getLaunchPosition('fl-vilano-ramp'));
    await emitEvent('map.canvas', 'onRegionDidChange', viewState);

    expect(screen.getByTestId('map.summary')).toHaveAccessibleName(
      /^Map showing 1 ramp\. Nearest the center is Vilano Ramp in St\. Augustine, FL\./,
    );
  });
});

describe('pins', () => {
  test('the basemap and the pin images follow the appearance', async () => {
    await renderLoadedMap();
    await act(async () => setAppearance('redNight'));

    const [sea] = getProps('map.canvas').mapStyle.layers;
    expect(sea.paint['background-color']).toBe(PALETTES.redNight.mapWater);
    expect(getProps('maplibre.Layer.pins').layout['icon-image']).toContain('marina-redNight');
    expect(getProps('maplibre.Images').images).toHaveProperty('marina-redNight');
  });

  test('a tap on a cluster zooms past the level at which it splits', async () => {
    nativeSource.getClusterExpansionZoom.mockResolvedValue(6);
    await renderLoadedMap();
    await pressFeatures([CLUSTER]);

    expect(nativeSource.getClusterExpansionZoom).toHaveBeenCalledWith(7);
    expect(getCamera()).toMatchObject({ center: ST_AUGUSTINE, zoom: 7 });
  });

  test('a tap on a cluster that never splits offers its launches', async () => {
    await renderLoadedMap();
    nativeSource.getClusterExpansionZoom.mockResolvedValue(MAX_ZOOM + 1);
    nativeSource.getClusterLeaves.mockResolvedValue(
      ['fl-lighthouse-park', 'fl-conch-house-marina'].map(getPin),
    );
    await pressFeatures([CLUSTER]);
    await pressTestId('map.sheet.choice.fl-conch-house-marina');

    expect(screen.getByRole('heading', { name: /Conch House/ })).toBeOnTheScreen();
  });

  test('a tap that reaches two pins selects the nearer', async () => {
    await renderLoadedMap();
    const pins = ['fl-lighthouse-park', 'fl-vilano-ramp'].map(getPin);
    await pressFeatures(pins, getLaunchPosition('fl-vilano-ramp'));

    expect(screen.getByRole('heading', { name: 'Vilano Ramp' })).toBeOnTheScreen();
  });
});

describe('the pin sheet', () => {
  test('shows the kind and the waterways', async () => {
    await renderLoadedMap();
    await pressFeatures([getPin('fl-vilano-ramp')]);

    const sheet = within(screen.getByTestId('map.sheet'));
    expect(sheet.getByText('Ramp · St. Augustine, FL')).toBeOnTheScreen();
    expect(sheet.getByText(/Tolomato/)).toBeOnTheScreen();
    expect(sheet.getByText(/San Sebastian/)).toBeOnTheScreen();
  });

  test('Open shows the launch without saving it', async () => {
    await renderLoadedMap(ACCOUNT);
    await pressFeatures([getPin('fl-conch-house-marina')]);
    await pressTestId('map.sheet.open');
    await advanceTime(1000);

    expect(screen.getByTestId('launch.screen')).toHaveTextContent(/Conch House/);
    expect(api.requests.filter(({ method }) => /put/i.test(method))).toEqual([]);
  });

  test('Save adds a favorite', async () => {
    await renderLoadedMap(ACCOUNT);
    await pressFeatures([getPin('fl-conch-house-marina')]);
    await pressTestId('map.sheet.save');

    expect(api.requests.map(({ path }) => path)).toContain('/favorites/fl-conch-house-marina');
    expect(screen.getByTestId('map.sheet.save')).toHaveAccessibleName('Saved');
  });

  test('a failed save is reported and can be repeated', async () => {
    await renderLoadedMap(ACCOUNT);
    await pressFeatures([getPin('fl-conch-house-marina')]);
    api.setFault('offline');
    await pressTestId('map.sheet.save');

    expect(screen.getByTestId('toast', { includeHiddenElements: true })).toHaveTextContent(
      /not saved/,
    );
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('Save leads a visitor to sign-in', async () => {
    await renderLoadedMap();
    await pressFeatures([getPin('fl-conch-house-marina')]);
    await pressTestId('map.sheet.save');
    await advanceTime(1000);
    await pressTestId('confirmation.confirm');

    expect(screen.getByLabelText('Password')).toBeVisible();
  });
});
