import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label, Sheetlet } from '@/components/ui';
import { workspace } from '@/device/connection';
import { PasswordForm } from './PasswordForm';
import { enableBiometrics, useBiometricsAvailable } from './biometrics';
import { confirm, reportError } from '@/components/ui/feedback';

/** First launch's offer of an app lock. The screen around it has Skip. */
export function LockSetupStep({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation();
  const biometrics = useBiometricsAvailable();

  async function turnOn(password: string): Promise<void> {
    await workspace.lock.setPassword(password);
    await workspace.lock.setAppLock(true, password);
    if (biometrics && (await confirm({ title: t('lock.biometrics'), confirmLabel: t('lock.turnOn') }))) {
      await enableBiometrics(password).catch(reportError);
    }
    onDone();
  }

  return (
    <Sheetlet className="gap-3 p-5">
      <Label variant="body">{t('lock.appLockHint')}</Label>
      <PasswordForm asks="new" submitLabel={t('lock.turnOn')} onSubmit={({ next }) => turnOn(next)} />
    </Sheetlet>
  );
}
