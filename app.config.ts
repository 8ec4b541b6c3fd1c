import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.rampcall.app';
const NAVY = '#0b1622';

const config: ExpoConfig = {
  name: 'Ramp Call',
  slug: 'ramp-call',
  scheme: 'rampcall',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage holds the session token.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-foreground.png',
      backgroundImage: './assets/brand/adaptive-background.png',
    },
    // The expo-location plugin adds the foreground location permissions.
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/brand/favicon.png', themeColor: NAVY },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-web-browser',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ramp Call uses your location to show the ramps and marinas near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: NAVY },
    ],
    './plugins/withoutDeviceTransfer',
  ],
};

export default config;
