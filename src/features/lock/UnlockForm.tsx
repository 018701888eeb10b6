import { Fingerprint } from 'lucide-react-native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View, type TextInput } from 'react-native';
import { Button } from '@/components/ui';
import type { Credential } from '@/core/lock/types';
import { releaseBiometricKey } from '@/device/biometrics';
import { tap } from '@/device/haptics';
import { useLock } from '@/stores/lock';
import { PasswordField } from './PasswordField';
import { useAttempt } from './useAttempt';

/** Asks for biometrics where they are on, and always takes the password. */
export function UnlockForm({ onSubmit }: { onSubmit(credential: Credential): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const biometrics = useLock(({ state }) => state?.biometrics ?? false);
  const [password, setPassword] = useState('');
  const attempt = useAttempt();

  const field = useRef<TextInput>(null);

  async function submit(): Promise<void> {
    await attempt.run(() => onSubmit({ password }));
    setPassword('');
    field.current?.focus();
  }
  const askBiometrics = (): Promise<void> =>
    attempt.run(async () => {
      const biometricKey = await releaseBiometricKey(t('lock.unlock'));
      if (biometricKey) await onSubmit({ biometricKey });
    });
  const offerBiometrics = useEffectEvent(askBiometrics);
  useEffect(() => {
    if (biometrics && AppState.currentState !== 'background') void offerBiometrics();
  }, [biometrics]);

  return (
    <View className="gap-3">
      <PasswordField
        ref={field}
        autoFocus={!biometrics}
        label={t('lock.password')}
        value={password}
        error={attempt.message}
        onChangeText={setPassword}
        onKeyPress={tap}
        onSubmitEditing={() => password !== '' && submit()}
      />
      <Button label={t('lock.unlock')} busy={attempt.busy} disabled={password === ''} onPress={submit} />
      {biometrics && (
        <Button variant="quiet" icon={Fingerprint} label={t('lock.biometrics')} onPress={askBiometrics} />
      )}
    </View>
  );
}
