import type { Recogniser } from './types';

interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onresult: ((event: SpeechRecognitionEvent) => void) | null;
  onerror: ((event: SpeechRecognitionErrorEvent) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

declare const window: {
  SpeechRecognition?: {
    new (): Recognition;
    prototype: object;
    available?(options: { langs: string[]; processLocally: true }): Promise<string>;
  };
};

// expo-speech-recognition is not used here: it never sets `processLocally`, and without it a browser
// streams the microphone to its maker.
export const recogniser: Recogniser = {
  async findLocale(wanted) {
    const engine = window.SpeechRecognition;
    if (!engine?.available || !('processLocally' in engine.prototype)) return null;
    const { language, region } = new Intl.Locale(new Intl.Locale(wanted).language).maximize();
    for (const locale of new Set([wanted, `${language}-${region}`])) {
      // A language that is merely downloadable does not count: the app fetches nothing.
      if ((await engine.available({ langs: [locale], processLocally: true })) === 'available') return locale;
    }
    return null;
  },

  listen(lang, { onPhrase, onEnd }) {
    const recognition = new window.SpeechRecognition!();
    let failure: string | null = null;
    Object.assign(recognition, { lang, continuous: true, interimResults: true, processLocally: true });
    recognition.onresult = ({ results, resultIndex }) => {
      let guess = '';
      for (const result of [...results].slice(resultIndex)) {
        const text = result[0]?.transcript ?? '';
        if (result.isFinal) onPhrase(text, true);
        else guess += text;
      }
      if (guess) onPhrase(guess, false);
    };
    recognition.onerror = ({ error }) => (failure = error);
    recognition.onend = () => onEnd(failure);
    recognition.start();
    return {
      stop: () => recognition.stop(),
      abort() {
        recognition.onresult = recognition.onend = null;
        recognition.abort();
      },
    };
  },
};
