import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useThemeTokens } from '@/theme';
import { Label } from '../themed';
import { TextBox, type TextBoxProps } from './TextBox';
import { webProps } from './webProps';

export interface FieldProps extends TextBoxProps {
  error?: string | null;
  /** For a field whose column already has a heading. */
  hideLabel?: boolean;
}

/** `className` lays out the whole field: label, input and error. */
export function Field({ error, hideLabel, className = '', style, ...input }: FieldProps): ReactNode {
  const errorId = useId();
  const { borderWidth } = useThemeTokens();
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && (
        <Label variant="small" tone="soft" aria-hidden>
          {input.label}
        </Label>
      )}
      <TextBox
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`w-full rounded-control bg-card px-3 py-2 ${input.multiline ? 'min-h-20' : 'min-h-11'} ${error ? 'border-danger' : 'border-outline'}`}
        {...webProps({ 'aria-invalid': Boolean(error), 'aria-describedby': error ? errorId : undefined })}
        style={[{ borderWidth }, style]}
        {...input}
      />
      {error ? (
        <Label nativeID={errorId} role="alert" variant="small" tone="danger">
          {error}
        </Label>
      ) : null}
    </View>
  );
}
