import { Check } from 'lucide-react-native';
import { useMemo, type ReactNode } from 'react';
import { Glyph, Label, Touchable } from '@/components/ui';
import { LookContext, useLook } from '@/theme/look';
import type { Lettering } from '@/theme/typefaces/lettering';

interface LetteredOptionProps extends Partial<Pick<Lettering, 'typeface' | 'script'>> {
  name: string;
  selected: boolean;
  onPress(): void;
}

/** A radio whose name is set in a typeface or a script other than the interface's. */
export function LetteredOption({
  name,
  typeface,
  script = 'latin',
  selected,
  onPress,
}: LetteredOptionProps): ReactNode {
  const look = useLook();
  const ownLook = useMemo(
    () => ({
      ...look,
      lettering: { ...look.lettering, typeface: typeface ?? look.lettering.typeface, script },
    }),
    [look, typeface, script],
  );
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      label={name}
      selected={selected}
      onPress={onPress}
      className={`min-h-12 grow flex-row items-center gap-1 rounded-control py-1.5 pe-2 ps-3.5 ${selected ? 'border-accent bg-accent' : 'border-hairline bg-card'}`}
      style={{ borderWidth: look.theme.borderWidth }}
    >
      <LookContext value={ownLook}>
        <Label tone={tone} className="flex-1">
          {name}
        </Label>
      </LookContext>
      {selected && <Glyph icon={Check} size={16} tone={tone} />}
    </Touchable>
  );
}
