import { useEffect, useState } from 'react';
import { reportError } from '@/components/ui/feedback';
import { AppError } from '@/core/errors';
import { recogniser } from '@/device/dictation';
import { onBackground } from '@/device/lifecycle';
import { useFormat } from '@/i18n/useFormat';
import { explainPermission } from '../permissions/explainPermission';
import type { PageLink } from './pageLink';

export interface Dictation {
  isListening: boolean;
  toggle(): void;
}

function explain(error: string): void {
  if (error === 'not-allowed') explainPermission('microphone');
  else if (error === 'service-not-allowed') explainPermission('speech');
  // Silence and a deliberate stop are no failures.
  else if (!['aborted', 'no-speech', 'speech-timeout'].includes(error)) {
    reportError(new AppError('notes.dictationFailed'));
  }
}

/** Null unless the interface's language is confirmed to be recognised on the device. */
export function useSpeechInput(link: PageLink): Dictation | null {
  const { locale: wanted } = useFormat();
  const [found, setFound] = useState<{ wanted: string; locale: string | null } | null>(null);
  const [session, setSession] = useState<ReturnType<typeof recogniser.listen> | null>(null);

  useEffect(() => {
    void recogniser
      .findLocale(wanted)
      // A recogniser that cannot answer has confirmed nothing.
      .catch(() => null)
      .then((locale) => setFound({ wanted, locale }));
  }, [wanted]);

  useEffect(() => {
    if (!session) return;
    const unsubscribe = onBackground(session.stop);
    return () => {
      unsubscribe();
      session.abort();
    };
  }, [session]);

  const locale = found?.wanted === wanted ? found.locale : null;
  if (!locale) return null;
  return {
    isListening: session !== null,
    toggle() {
      if (session) return session.stop();
      setSession(
        recogniser.listen(locale, {
          onPhrase: (text, isFinal) => link.send({ type: 'dictated', text, isFinal }),
          onEnd(error) {
            link.send({ type: 'dictated', text: '', isFinal: true });
            setSession(null);
            if (error) explain(error);
          },
        }),
      );
    },
  };
}
