import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui';
import { confirm } from '@/components/ui/feedback';
import type { Memo } from '@/core/audio/types';
import type { Destination } from '@/core/media/types';
import { useFormat } from '@/i18n/useFormat';
import { discardTake, startTake, stopTake, useRecorder, type MemoOwner } from './recorder';
import { RecorderPanel } from './RecorderPanel';

interface MemoRecorderProps {
  open: boolean;
  destination: Destination;
  onDone(memo: Memo): void;
  /** Always called when the take is over, after `onDone` if a memo came of it. */
  onClose(): void;
}

function MemoSheet({ destination, onDone, onClose }: MemoRecorderProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const start = useEffectEvent((owner: MemoOwner) =>
    startTake(format.dateTime(Date.now()), destination, owner),
  );
  const ended = useEffectEvent((memo: Memo | null) => {
    if (memo) onDone(memo);
    onClose();
  });
  useEffect(() => {
    const owner: MemoOwner = { onEnded: (memo) => ended(memo) };
    void start(owner);
    return () => {
      // The app locked or the note closed: the take goes on in the bar, and ends as a recording.
      if (useRecorder.getState().memoOwner === owner) useRecorder.setState({ memoOwner: null });
    };
  }, []);

  async function discard(): Promise<void> {
    if (useRecorder.getState().phase === 'starting') return;
    const question = {
      title: t('recordings.discardMemo'),
      confirmLabel: t('recordings.discard'),
      danger: true,
    };
    if (await confirm(question)) await discardTake();
  }

  return (
    <Sheet open title={t('recordings.memo')} onClose={discard}>
      <RecorderPanel onStop={stopTake} />
    </Sheet>
  );
}

/** A sheet that records from the moment it opens. */
export function MemoRecorder(props: MemoRecorderProps): ReactNode {
  return props.open && <MemoSheet {...props} />;
}
