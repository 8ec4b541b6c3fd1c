import 'react-native-gesture-handler/jestSetup';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
setUpReanimated();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup imports a removed export, so this repeats only its layout mock.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureAs = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureAs(900),
    measureFirstChildLayout: measureAs(900),
    measureItemLayout: measureAs(60),
  };
});

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(() => Promise.resolve()) }));

jest.mock('expo-location', () => jest.requireActual('./location').expoLocationMock);

jest.mock('@maplibre/maplibre-react-native', () => jest.requireActual('./maplibre').maplibreMock);

jest.mock('expo-localization', () => ({
  useCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));
