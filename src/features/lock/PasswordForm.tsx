import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Label, Notice } from '@/components/ui';
import { MIN_PASSWORD_LENGTH } from '@/core/lock/types';
import { PasswordField } from './PasswordField';
import { useAttempt } from './useAttempt';

export interface PasswordFormProps {
  asks: 'current' | 'new' | 'both';
  note?: string;
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit(passwords: { current: string; next: string }): Promise<unknown>;
}

/** A new password is typed twice, as a forgotten one cannot be recovered. */
export function PasswordForm({ asks, note, submitLabel, autoFocus, onSubmit }: PasswordFormProps): ReactNode {
  const { t } = useTranslation();
  const [current, setCurrent] = useState('');
  const [next, setNext] = useState('');
  const [repeated, setRepeated] = useState('');
  const [checked, setChecked] = useState(false);
  const attempt = useAttempt();

  const tooShort = asks !== 'current' && [...next].length < MIN_PASSWORD_LENGTH;
  const differs = repeated !== next;
  function submit(): void {
    setChecked(true);
    if (!tooShort && !differs) void attempt.run(() => onSubmit({ current, next }));
  }

  return (
    <View className="gap-3">
      {asks !== 'new' && (
        <PasswordField
          autoFocus={autoFocus}
          label={t(asks === 'both' ? 'lock.currentPassword' : 'lock.password')}
          value={current}
          error={attempt.message}
          onChangeText={setCurrent}
          onSubmitEditing={submit}
        />
      )}
      {asks !== 'current' && (
        <>
          <PasswordField
            autoFocus={autoFocus && asks === 'new'}
            label={t(asks === 'both' ? 'lock.newPassword' : 'lock.password')}
            value={next}
            error={checked && tooShort ? t('lock.errors.tooShort', { min: MIN_PASSWORD_LENGTH }) : null}
            onChangeText={setNext}
            onSubmitEditing={submit}
          />
          <PasswordField
            label={t('lock.repeat')}
            value={repeated}
            error={checked && differs ? t('lock.differs') : null}
            onChangeText={setRepeated}
            onSubmitEditing={submit}
          />
          <Label variant="small" tone="soft">
            {[t('lock.noRecovery'), note].filter(Boolean).join(' ')}
          </Label>
        </>
      )}
      {asks === 'new' && attempt.message && <Notice tone="danger" message={attempt.message} />}
      <Button label={submitLabel} busy={attempt.busy} onPress={submit} />
    </View>
  );
}
