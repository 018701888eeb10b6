import { ChevronRight, type LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable, TouchName } from '../primitives/Touchable';
import { Glyph, Label } from '../themed';

interface ListRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  onPress?(): void;
  /** Beside the pressable part, so it may be a control itself. A pressable row has a chevron unless this is given. */
  trailing?: ReactNode;
}

const ROW = 'min-h-12 flex-1 flex-row items-center gap-3 rounded-control px-2 py-2';

export function ListRow({ label, detail, icon, onPress, trailing }: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Glyph icon={icon} size={20} tone="soft" />}
      <View className="flex-1">
        <TouchName>
          <Label variant="body">{label}</Label>
        </TouchName>
        {detail ? (
          <Label variant="small" tone="soft">
            {detail}
          </Label>
        ) : null}
      </View>
      {onPress && trailing === undefined && <Glyph icon={ChevronRight} size={18} tone="soft" mirrored />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable
          detailed
          label={label}
          accessibilityHint={detail}
          onPress={() => onPress()}
          className={ROW}
        >
          {content}
        </Touchable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
