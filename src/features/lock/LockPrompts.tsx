import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dialog, Label, Layer, LockDrawing, ProgressBar, Sheetlet } from '@/components/ui';
import { workspace } from '@/device/connection';
import { useLock } from '@/stores/lock';
import { dismissPrompt, submitGrant } from './grants';
import { PasswordForm } from './PasswordForm';
import { UnlockForm } from './UnlockForm';

function Prompt(): ReactNode {
  const { t } = useTranslation();
  const prompt = useLock((lock) => lock.prompt);
  const hasPassword = useLock(({ state }) => state?.hasPassword);
  if (!prompt) return null;
  if (prompt.type === 'newPassword') {
    return (
      <Dialog open title={t('lock.setPassword')} onClose={dismissPrompt}>
        <PasswordForm
          autoFocus
          asks="new"
          submitLabel={t('common.save')}
          onSubmit={({ next }) => workspace.lock.setPassword(next).then(() => prompt.answer(true))}
        />
      </Dialog>
    );
  }
  return (
    <Dialog key={prompt.id} open title={t('lock.locked')} onClose={dismissPrompt}>
      <View className="items-center">
        <LockDrawing scale={0.6} />
      </View>
      {!hasPassword && (
        <Label variant="small" tone="soft">
          {t('lock.fromOtherDevice')}
        </Label>
      )}
      <UnlockForm onSubmit={(credential) => submitGrant(prompt, credential)} />
    </Dialog>
  );
}

/** It cannot be closed: the work goes on whatever the user does. */
function Progress(): ReactNode {
  const { t } = useTranslation();
  const work = useLock((lock) => lock.work);
  if (!work || work.progress === 0 || work.progress === 1) return null;
  const label = t(work.locking ? 'lock.encrypting' : 'lock.decrypting');
  return (
    <Layer label={label} onClose={() => undefined}>
      <View className="flex-1 items-center justify-center p-6">
        <Sheetlet className="w-full max-w-sm p-5">
          <ProgressBar label={label} value={work.progress} />
        </Sheetlet>
      </View>
    </Layer>
  );
}

export function LockPrompts(): ReactNode {
  return (
    <>
      <Progress />
      <Prompt />
    </>
  );
}
