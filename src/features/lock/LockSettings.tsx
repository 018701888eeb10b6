import { Fingerprint, KeyRound, Lock, LockOpen } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, ListRow } from '@/components/ui';
import { reportError, toast } from '@/components/ui/feedback';
import { workspace } from '@/device/connection';
import { useLock } from '@/stores/lock';
import { disableBiometrics, enableBiometrics, useBiometricsAvailable } from './biometrics';
import { PasswordForm, type PasswordFormProps } from './PasswordForm';

type Change = PasswordFormProps & { title: string };

/** Rows for Settings. Each change asks for the password. */
export function LockSettings(): ReactNode {
  const { t } = useTranslation();
  const state = useLock((lock) => lock.state);
  const canUseBiometrics = useBiometricsAvailable();
  const [change, setChange] = useState<Change | null>(null);
  if (!state) return null;
  const { hasPassword, appLock, biometrics } = state;
  const { lock } = workspace;

  const appLockChange: Change = {
    title: t('lock.appLock'),
    asks: hasPassword ? 'current' : 'new',
    submitLabel: t(appLock ? 'lock.turnOff' : 'lock.turnOn'),
    async onSubmit({ current, next }) {
      if (!hasPassword) await lock.setPassword(next);
      await lock.setAppLock(!appLock, hasPassword ? current : next);
    },
  };
  const biometricsChange: Change = {
    title: t('lock.biometrics'),
    asks: 'current',
    submitLabel: t('lock.turnOn'),
    onSubmit: ({ current }) => enableBiometrics(current),
  };
  const passwordChange: Change = {
    title: t('lock.changePassword'),
    asks: 'both',
    note: t('lock.oldPasswordStays'),
    submitLabel: t('common.save'),
    onSubmit: ({ current, next }) => lock.changePassword(current, next).then(() => toast(t('lock.changed'))),
  };
  const removal: Change = {
    title: t('lock.removePassword'),
    asks: 'current',
    submitLabel: t('common.remove'),
    onSubmit: ({ current }) => lock.removePassword(current).then(disableBiometrics),
  };

  return (
    <>
      <ListRow
        icon={Lock}
        label={t('lock.appLock')}
        detail={t(appLock ? 'lock.on' : 'lock.off')}
        onPress={() => setChange(appLockChange)}
      />
      {hasPassword && (canUseBiometrics || biometrics) && (
        <ListRow
          icon={Fingerprint}
          label={t('lock.biometrics')}
          detail={t(biometrics ? 'lock.on' : 'lock.off')}
          onPress={() => (biometrics ? disableBiometrics().catch(reportError) : setChange(biometricsChange))}
        />
      )}
      {hasPassword && (
        <ListRow icon={KeyRound} label={passwordChange.title} onPress={() => setChange(passwordChange)} />
      )}
      {hasPassword && <ListRow icon={LockOpen} label={removal.title} onPress={() => setChange(removal)} />}
      {change && (
        <Dialog open title={change.title} onClose={() => setChange(null)}>
          <PasswordForm
            autoFocus
            {...change}
            onSubmit={(passwords) => change.onSubmit(passwords).then(() => setChange(null))}
          />
        </Dialog>
      )}
    </>
  );
}
