import { View, type ViewProps } from 'react-native';
import { useThemeTokens } from '@/theme';

/** A row of controls that floats over a canvas. */
export function Tray(props: ViewProps) {
  const { shadows, borderWidth } = useThemeTokens();
  return (
    <View
      {...props}
      className="flex-row items-center rounded-control border-hairline bg-card p-0.5"
      style={{ boxShadow: shadows.card, borderWidth }}
    />
  );
}
