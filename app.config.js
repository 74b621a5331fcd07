const { version } = require('./package.json');
const withoutDataExtraction = require('./plugins/withoutDataExtraction');
const withoutPushEntitlement = require('./plugins/withoutPushEntitlement');
const withoutReleaseNetwork = require('./plugins/withoutReleaseNetwork');
const withStorageCapacity = require('./plugins/withStorageCapacity');

const APPLICATION_ID = 'app.stillstep';

// The first stops of the app's backdrop, so that the splash screen fades into the same color.
const LIGHT_BACKGROUND = '#F2EBFA';
const DARK_BACKGROUND = '#02011A';

const ACCENT = '#5B2BA8';

// Both stores need a larger build number with each upload. Version 1.2.3 gives 1002003.
const buildNumber = version.split('.').reduce((total, part) => total * 1000 + Number(part), 0);

/** The required-reason APIs that React Native, AsyncStorage and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Stillstep',
  slug: 'stillstep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_BACKGROUND,
  primaryColor: ACCENT,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Stillstep adds a card to your photos when you choose Save Image.',
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0A0533',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    withoutDataExtraction,
    withoutReleaseNetwork,
    withoutPushEntitlement,
    [withStorageCapacity, { megabytes: 64 }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};
