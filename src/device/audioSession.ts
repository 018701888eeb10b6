import { setAudioModeAsync } from 'expo-audio';

/**
 * Recording leaves iOS in a category that plays nothing, and in a measuring mode that plays faintly.
 * expo-audio resets that mode only when the sound is not to mix with other apps'.
 */
export function prepareToPlay(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}
