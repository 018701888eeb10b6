const fs = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');
const english = require('./src/i18n/en/permissions.json');

const IDENTIFIER = 'app.creativenotes';
const LOCALES = path.join(__dirname, 'src/i18n/locales');
const languages = fs.readdirSync(LOCALES).map((file) => path.basename(file, '.json'));

/**
 * What iOS shows when it asks for each permission.
 * @param {Partial<typeof english.usage>} [translated]
 */
function usageTexts(translated) {
  const usage = { ...english.usage, ...translated };
  return {
    NSCameraUsageDescription: usage.camera,
    NSFaceIDUsageDescription: usage.faceId,
    NSLocalNetworkUsageDescription: usage.localNetwork,
    NSMicrophoneUsageDescription: usage.microphone,
    NSPhotoLibraryUsageDescription: usage.photos,
    NSSpeechRecognitionUsageDescription: usage.speech,
  };
}

/** @param {string} name */
const androidPermission = (name) => `android.permission.${name}`;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Creative Notes',
  slug: 'creative-notes',
  scheme: 'creative-notes',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    languages.map((language) => [
      language,
      { ios: usageTexts(require(path.join(LOCALES, language)).permissions?.usage) },
    ]),
  ),
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: { ...usageTexts(), NSBonjourServices: ['_creativenotes._tcp'] },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2648B8' },
    allowBackup: false,
    permissions: ['CHANGE_WIFI_MULTICAST_STATE'].map(androidPermission),
    // Libraries ask for these on behalf of features that the app does not use.
    blockedPermissions: [
      'CHANGE_NETWORK_STATE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
    ].map(androidPermission),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-image-picker',
    'expo-secure-store',
    'expo-speech-recognition',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-localization', { supportsRTL: true, supportedLocales: ['en', ...languages] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F6F4EE',
        dark: { backgroundColor: '#16130F' },
      },
    ],
    [
      'react-native-audio-api',
      {
        // These keep a recording going in the background.
        iosBackgroundMode: true,
        androidForegroundService: true,
        androidFSTypes: ['microphone'],
        androidPermissions: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE'].map(androidPermission),
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};
