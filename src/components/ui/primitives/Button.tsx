import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeTokens, type SurfaceColors } from '@/theme';
import { Glyph, Label, useControlStyle } from '../themed';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surface: 'bg-accent', ink: 'onAccent' },
  secondary: { surface: 'border-outline bg-card', ink: 'text' },
  quiet: { surface: '', ink: 'accent' },
  danger: { surface: 'border-danger bg-card', ink: 'danger' },
} as const satisfies Record<string, { surface: string; ink: keyof SurfaceColors }>;

interface ButtonProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  disabled,
  busy,
  className = '',
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useThemeTokens();
  const { surface, ink } = VARIANTS[variant];
  const edge = useControlStyle(variant === 'primary');
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={variant !== 'quiet' && edge}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[ink]} />
      ) : (
        icon && <Glyph icon={icon} size={18} tone={ink} />
      )}
      <Label variant="button" tone={ink} className="shrink text-center">
        {label}
      </Label>
    </Touchable>
  );
}
