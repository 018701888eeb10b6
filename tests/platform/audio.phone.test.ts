import {
  AudioModule,
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { RecordingNotificationManager } from 'react-native-audio-api';
import { openPlayer } from '@/device/audioPlayer';
import { openMicrophone } from '@/device/microphone';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
// As on Android, where hiding the notification ends the service. iOS has no such notification.
jest.mock('react-native-audio-api', () => {
  let active = false;
  return {
    RecordingNotificationManager: {
      async show() {
        if (jest.requireActual('react-native').Platform.OS === 'ios')
          throw new Error('Failed to show notification');
        active = true;
      },
      hide: async () => void (active = false),
      isActive: async () => active,
    },
  };
});
jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const spies = (...names: string[]) => Object.fromEntries(names.map((name) => [name, jest.fn()]));

/** A native object with one kind of event. */
function nativeObject(eventName: string, ...methods: string[]) {
  const listeners = new Set<(event) => void>();
  return {
    ...spies('release', ...methods),
    emit: (event) => listeners.forEach((listener) => listener(event)),
    addListener(name, listener) {
      if (name === eventName) listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('the microphone', () => {
  const onAndroid = Platform.OS === 'android';
  let stream, listener;

  async function hearSecond(sample: number) {
    stream.emit({ data: new Int16Array(44_100).fill(sample).buffer });
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(() => {
    stream = { ...nativeObject('audioStreamBuffer', 'start', 'stop'), sampleRate: 44_100 };
    listener = spies('onSamples', 'onInterrupted');
    jest.mocked(AudioModule.AudioStream).mockImplementation(() => stream);
    jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: true });
    AppState.currentState = 'active';
  });

  it('@check-12 opens nothing when it is refused', async () => {
    jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: false });
    expect(await openMicrophone(listener)).toBeNull();
    expect(stream.start).not.toHaveBeenCalled();
  });

  it('gives samples at the hardware’s rate, and keeps the screen awake until it closes', async () => {
    const microphone = await openMicrophone(listener);
    stream.emit({ data: Int16Array.of(1, -2).buffer });
    expect([microphone.sampleRate, ...listener.onSamples.mock.calls[0][0]]).toEqual([44_100, 1, -2]);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    microphone.close();
    expect(stream.stop).toHaveBeenCalled();
    expect(deactivateKeepAwake).toHaveBeenCalledWith(jest.mocked(activateKeepAwakeAsync).mock.calls[0][0]);
    jest.advanceTimersByTime(10_000);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  it('takes buffers that stop coming for an interruption', async () => {
    const microphone = await openMicrophone(listener);
    for (let second = 0; second < 10; second++) {
      stream.emit({ data: new ArrayBuffer(2) });
      jest.advanceTimersByTime(1000);
    }
    expect(listener.onInterrupted).not.toHaveBeenCalled();
    jest.advanceTimersByTime(2000);
    expect(listener.onInterrupted).toHaveBeenCalled();
    microphone.close();
  });

  it('goes on in the background, on Android under a service that ends with it', async () => {
    const microphone = await openMicrophone(listener);
    expect(await RecordingNotificationManager.isActive()).toBe(onAndroid);
    AppState.currentState = 'background';
    for (const sample of [1, 0, 1, 0, 1]) await hearSecond(sample);
    microphone.close();
    expect(await RecordingNotificationManager.isActive()).toBe(false);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  it('takes Android’s zeros for an interruption, but only in the background', async () => {
    const microphone = await openMicrophone(listener);
    for (const sample of [0, 0, 0]) await hearSecond(sample);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
    AppState.currentState = 'background';
    for (const sample of [0, 0]) await hearSecond(sample);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
    microphone.close();
  });

  it('is interrupted by Pause in Android’s notification', async () => {
    const microphone = await openMicrophone(listener);
    await RecordingNotificationManager.hide();
    await hearSecond(1);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
    microphone.close();
  });

  it('says so when another app holds it', async () => {
    stream.start.mockRejectedValue(new Error('Failed to start the audio stream'));
    await expect(openMicrophone(listener)).rejects.toMatchObject({ code: 'recordings.noMicrophone' });
    expect(stream.release).toHaveBeenCalled();
  });
});

it('the player leaves recording mode first, and tells a system pause from loading and from the end', async () => {
  const native = nativeObject('playbackStatusUpdate', 'play', 'pause', 'seekTo', 'remove');
  jest.mocked(createAudioPlayer).mockReturnValue(native);
  const listener = spies('onPosition', 'onStopped', 'onError');
  await openPlayer('file:///take.wav', listener).play(1500);
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsRecording: false }));
  expect(native.seekTo).toHaveBeenCalledWith(1.5, 0, 0);

  for (const status of [
    { playing: false },
    { playing: true, currentTime: 2 },
    { playing: false },
    { didJustFinish: true },
  ])
    native.emit(status);
  expect(listener.onPosition.mock.calls).toEqual([[2000]]);
  expect(listener.onStopped.mock.calls).toEqual([[false], [true]]);
});

it('the player stays silent when the library resumes it, and leaves the audio session to a take', async () => {
  const native = nativeObject('playbackStatusUpdate', 'play', 'pause', 'seekTo', 'remove');
  jest.mocked(createAudioPlayer).mockReturnValue(native);
  const player = openPlayer('file:///take.wav', spies('onPosition', 'onStopped', 'onError'));
  expect(jest.mocked(createAudioPlayer).mock.calls[0][1].keepAudioSessionActive).toBe(true);
  await player.play(0);
  native.emit({ playing: true, currentTime: 2 });
  native.emit({ playing: false });
  expect(native.muted).toBe(true);
  native.emit({ playing: true, currentTime: 2 });
  expect(native.pause).toHaveBeenCalledTimes(1);
  await player.play(2000);
  expect(native.muted).toBe(false);
});
