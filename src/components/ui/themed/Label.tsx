import type { ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { useThemeTokens } from '@/theme';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typefaces/lettering';
import { useLetters } from '@/theme/typefaces/useTextStyle';
import { toneColor, type TextTone } from './tone';

interface LabelProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Written by the user: it takes its own direction, and a face that has its letters. */
  userText?: boolean;
}

/** The one text component. */
export function Label({
  variant = 'body',
  tone = 'text',
  userText,
  className = '',
  style,
  ...text
}: LabelProps): ReactNode {
  const { colors } = useThemeTokens();
  const { font, nudge } = useLetters(
    variant,
    userText && typeof text.children === 'string' ? text.children : undefined,
  );
  // Phones mirror `left` with the layout, whereas their default alignment follows the system's language.
  const alignment = Platform.OS !== 'web' ? 'text-left' : userText ? 'user-text' : '';
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxGrowth}
      {...text}
      className={`${alignment} ${className}`}
      style={[font, nudge, { color: toneColor(colors, tone) }, style]}
    />
  );
}
