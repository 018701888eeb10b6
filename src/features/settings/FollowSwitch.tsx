import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, Label, Touchable } from '@/components/ui';

interface FollowSwitchProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onPress(): void;
}

/** Hands a choice back to the system or the theme. */
export function FollowSwitch({ icon, label, isOn, onPress }: FollowSwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      selected={isOn}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 rounded-control px-2"
    >
      <Glyph icon={icon} size={20} tone="soft" />
      <Label className="flex-1">{label}</Label>
      <View
        className={`h-7 w-12 justify-center rounded-chip border-2 px-0.5 ${isOn ? 'items-end border-accent bg-accent' : 'items-start border-outline bg-card'}`}
      >
        <View className={`h-5 w-5 rounded-chip ${isOn ? 'bg-on-accent' : 'bg-outline'}`} />
      </View>
    </Touchable>
  );
}
