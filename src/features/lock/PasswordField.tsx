import type { ReactNode } from 'react';
import { Field } from '@/components/ui';
import type { FieldProps } from '@/components/ui/primitives/Field';

export function PasswordField(props: FieldProps): ReactNode {
  return (
    <Field
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      {...props}
    />
  );
}
