const { version } = require('./package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Creative Notes',
  slug: 'creative-notes',
  scheme: 'creative-notes',
  version,
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};
