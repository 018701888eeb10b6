import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { arrowKeyProps } from '../primitives/webProps';
import { Label } from '../themed';
import { Pill } from './Pill';

interface ChoiceGroupProps<Value> {
  label: string;
  hideLabel?: boolean;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  hideLabel,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Label variant="small" tone="soft" aria-hidden>
          {label}
        </Label>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
        {...arrowKeyProps('radio')}
      >
        {options.map((option) => (
          <Pill
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
