import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Field } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import type { TypedTrim } from './useTypedTrim';

const FIELDS = [
  { edge: 'startMs', label: 'recordings.trimStart' },
  { edge: 'endMs', label: 'recordings.trimEnd' },
] as const;

export function TrimTimes({ typed: { texts, error, type, forget } }: { typed: TypedTrim }): ReactNode {
  const { t } = useTranslation();
  return (
    <Unmirrored className="flex-row gap-3">
      {FIELDS.map(({ edge, label }) => (
        <Field
          key={edge}
          className="flex-1"
          label={t(label)}
          style={{ textAlign: 'left' }}
          // The number pads have no colon.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
          autoCorrect={false}
          selectTextOnFocus
          value={texts[edge]}
          error={error?.edge === edge ? error.message : null}
          onChangeText={(text) => type(edge, text)}
          onBlur={() => !error && forget()}
        />
      ))}
    </Unmirrored>
  );
}
