import { Plus } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, IconButton, Label, Touchable, useControlStyle, useIsWide } from '@/components/ui';
import { tap } from '@/device/haptics';
import { useThemeTokens } from '@/theme';
import type { CreateAction } from '../areas/types';

/** Floats at the end corner. It shows its label where there is room: on a wide window, or over an empty list. */
export function CreateButton({
  actions,
  labelled,
}: {
  actions: CreateAction[];
  labelled?: boolean;
}): ReactNode {
  const { shadows } = useThemeTokens();
  const edge = useControlStyle(true);
  const showLabel = useIsWide() || labelled;
  const [main, ...others] = actions;
  if (!main) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-5 bottom-5 flex-row items-center justify-end gap-3"
    >
      {others.map(({ label, icon, run }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          onPress={run}
          className="border border-outline bg-card"
          style={{ boxShadow: shadows.floating }}
        />
      ))}
      <Touchable
        label={main.label}
        onPress={() => {
          tap();
          main.run();
        }}
        className={`h-[60px] min-w-[60px] shrink flex-row items-center justify-center gap-2 rounded-card bg-accent ${showLabel ? 'px-5' : ''}`}
        style={[edge, { boxShadow: shadows.floating }]}
      >
        <Glyph icon={showLabel ? main.icon : Plus} size={24} tone="onAccent" />
        {showLabel && (
          <Label variant="button" tone="onAccent" numberOfLines={1} className="shrink">
            {main.label}
          </Label>
        )}
      </Touchable>
    </View>
  );
}
