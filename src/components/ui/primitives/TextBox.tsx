import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';
import { useTextStyle } from '../themed';

export interface TextBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare input in the theme's type and colours. Its label is its name, and is not drawn. */
export function TextBox({ label, style, ...rest }: TextBoxProps): ReactNode {
  const { colors, scheme } = useThemeTokens();
  // An input would otherwise align itself by its own letters, and to the left while it has none.
  const textAlign = useFormat().isRtl ? 'right' : 'left';
  const type = useTextStyle('body');
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      placeholderTextColor={colors.textSoft}
      cursorColor={colors.caret}
      // iOS draws the caret in the selection's colour.
      selectionColor={Platform.OS === 'ios' ? colors.caret : colors.textSelection}
      keyboardAppearance={scheme}
      style={[type, { color: colors.text, textAlign }, style]}
      {...rest}
    />
  );
}
