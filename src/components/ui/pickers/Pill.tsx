import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { Touchable } from '../primitives/Touchable';
import { Glyph, Label, useControlStyle } from '../themed';

interface PillProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  icon?: LucideIcon;
  /** What it shows, where that is shorter than its name. */
  text?: string;
}

export function Pill({ icon, text, ...rest }: PillProps): ReactNode {
  const edge = useControlStyle(rest.selected === true);
  const tone = rest.selected ? 'onAccent' : 'text';
  const surface = rest.selected ? 'border-accent bg-accent' : 'border-outline bg-card';
  return (
    <Touchable
      {...rest}
      style={edge}
      className={`min-h-11 min-w-11 max-w-64 flex-row items-center justify-center gap-1.5 rounded-chip px-3.5 ${surface}`}
    >
      {icon && <Glyph icon={icon} size={16} tone={tone} />}
      <Label variant="label" tone={tone} numberOfLines={1} userText className="shrink">
        {text ?? rest.label}
      </Label>
    </Touchable>
  );
}
