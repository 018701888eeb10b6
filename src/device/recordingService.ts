import { AppState } from 'react-native';
import { RecordingNotificationManager } from 'react-native-audio-api';
import { i18n } from '@/i18n';

const MAX_SILENT_SECONDS = 2;

export interface RecordingService {
  /** Its checks ride on the samples, since Android runs no timer in the background. */
  hear(samples: Int16Array): void;
  stop(): void;
}

/** Android leaves the microphone to an app in the background only while it runs a service with a notification. */
export async function startRecordingService(
  sampleRate: number,
  onLost: () => void,
): Promise<RecordingService> {
  // It shows on the lock screen, so it does not name the take.
  await RecordingNotificationManager.show({
    title: i18n.t('recordings.phases.recording'),
    contentText: '',
    pauseActionTitle: i18n.t('common.pause'),
  });
  let running = true;
  let silentFrames = 0;

  return {
    hear(samples) {
      // During a call Android feeds the app zeros. In front, they may as well be a muted microphone.
      const silenced = AppState.currentState === 'background' && samples.every((sample) => sample === 0);
      silentFrames = silenced ? silentFrames + samples.length : 0;
      if (silentFrames >= MAX_SILENT_SECONDS * sampleRate) return onLost();
      // Pause in the notification reports only to the library's own recorder. For any other it ends the service.
      void RecordingNotificationManager.isActive().then((active) => running && !active && onLost());
    },
    stop() {
      running = false;
      void RecordingNotificationManager.hide();
    },
  };
}
