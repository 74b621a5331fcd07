const { version } = require('./package.json');

const APPLICATION_ID = 'app.stillstep';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Stillstep',
  slug: 'stillstep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
};
