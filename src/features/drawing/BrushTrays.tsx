import {
  Circle,
  Eraser,
  PaintBucket,
  Pencil,
  PenTool,
  Slash,
  Square,
  type LucideIcon,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { arrowKeyProps, IconButton, Touchable } from '@/components/ui';
import type { Brush } from '@/core/drawing/hand';
import { TOOLS, type Tool } from '@/core/drawing/schema';
import { useFormat } from '@/i18n/useFormat';
import { ColorPicker } from './ColorPicker';
import { Tray } from './Tray';

const TOOL_ICONS: Record<Tool, LucideIcon> = {
  pencil: Pencil,
  pen: PenTool,
  eraser: Eraser,
  line: Slash,
  rectangle: Square,
  ellipse: Circle,
  fill: PaintBucket,
};

/** Even the thinnest pencil line is over a unit wide, which is what it takes to hold a fill. */
const WIDTHS = [3, 6, 12, 24, 48];

export function BrushTrays({ brush, onChange }: { brush: Brush; onChange(brush: Brush): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row flex-wrap justify-center gap-2 py-2">
      <Tray role="radiogroup" aria-label={t('drawing.tool')} {...arrowKeyProps('radio')}>
        {TOOLS.map((tool) => (
          <IconButton
            key={tool}
            role="radio"
            icon={TOOL_ICONS[tool]}
            label={t(`drawing.tools.${tool}`)}
            selected={tool === brush.tool}
            onPress={() => onChange({ ...brush, tool })}
          />
        ))}
      </Tray>
      <Tray>
        <ColorPicker value={brush.color} onChange={(color) => onChange({ ...brush, color })} />
        <View className="mx-1 h-6 w-px bg-hairline" />
        <View
          role="radiogroup"
          aria-label={t('drawing.width')}
          className="flex-row"
          {...arrowKeyProps('radio')}
        >
          {WIDTHS.map((width, step) => (
            <Touchable
              key={width}
              role="radio"
              label={t('drawing.widthOf', { size: format.number(step + 1) })}
              selected={width === brush.width}
              className={`h-11 w-11 items-center justify-center rounded-control border ${width === brush.width ? 'border-accent bg-selected' : 'border-transparent'}`}
              onPress={() => onChange({ ...brush, width })}
            >
              <View className="rounded-full bg-text" style={{ width: 4 + step * 4.5, aspectRatio: 1 }} />
            </Touchable>
          ))}
        </View>
      </Tray>
    </View>
  );
}
