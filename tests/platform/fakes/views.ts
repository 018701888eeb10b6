// Native views and players, which draw and play nothing here.
import { TextInput } from 'react-native';

// The real one has it; the preset's mock does not.
Object.assign(TextInput.prototype, { setSelection() {} });

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width: number, height: number) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(390, 100),
  };
});
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-audio-api', () => jest.requireActual('react-native-audio-api/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ __esModule: true, default: 'WebView', WebView: 'WebView' }));

function mockPlayer() {
  return { addListener: () => ({ remove() {} }), play() {}, pause() {}, release() {}, status: 'readyToPlay' };
}

jest.mock('expo-video', () => {
  const player = mockPlayer();
  return { VideoView: 'VideoView', useVideoPlayer: () => player, createVideoPlayer: mockPlayer };
});
jest.mock('expo-audio', () => ({
  AudioModule: {},
  setAudioModeAsync: async () => {},
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: () => ({ remove() {} }),
    isRecognitionAvailable: () => false,
    supportsOnDeviceRecognition: () => false,
    getSupportedLocales: async () => ({ locales: [], installedLocales: [] }),
  },
}));
