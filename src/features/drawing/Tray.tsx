import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme';

/** A row of controls that floats over a canvas. */
export function Tray(props: ViewProps) {
  const { shadows, borderWidth } = useTheme();
  return (
    <View
      {...props}
      className="flex-row items-center rounded-control border-hairline bg-card p-0.5"
      style={{ boxShadow: shadows.card, borderWidth }}
    />
  );
}
