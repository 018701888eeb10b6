import { GripVertical } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Glyph, Label, Sheetlet, Touchable, TouchName, webProps } from '@/components/ui';
import type { Panel } from '@/core/storyboards/schema';
import { useFormat } from '@/i18n/useFormat';
import { PanelPicture } from './PanelPicture';

const STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

interface PanelCardProps {
  itemId: string;
  panel: Panel;
  index: number;
  onOpen(): void;
  onMove(index: number): void;
}

export function PanelCard({ itemId, panel, index, onOpen, onMove }: PanelCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const number = format.number(index + 1);
  const seconds = t('storyboards.seconds', { value: format.number(panel.durationSec) });
  return (
    <Sheetlet className="flex-row">
      <Touchable
        detailed
        testID="panel"
        accessibilityHint={panel.caption}
        label={t('storyboards.panel', { number })}
        className="flex-1 flex-row gap-3 rounded-card p-3.5 pe-0"
        onPress={onOpen}
      >
        <View className="w-[46%] max-w-72">
          <PanelPicture itemId={itemId} picture={panel.picture} />
        </View>
        <View className="flex-1 gap-0.5">
          <TouchName>
            <Label variant="title">{number}</Label>
          </TouchName>
          <Label variant="small" tone="soft">
            {t(`storyboards.shots.${panel.shot}`)} · {seconds}
          </Label>
          {panel.caption !== '' && (
            <Label userText numberOfLines={3}>
              {panel.caption}
            </Label>
          )}
        </View>
      </Touchable>
      <Sortable.Handle style={{ flexDirection: 'row' }}>
        <View
          role="button"
          tabIndex={0}
          aria-label={t('storyboards.reorder', { number })}
          className="w-11 cursor-grab items-center justify-center rounded-control"
          {...webProps({
            onKeyDown(event) {
              const step = STEPS[event.key];
              if (!step) return;
              event.preventDefault();
              onMove(index + step);
            },
          })}
        >
          <Glyph icon={GripVertical} tone="soft" />
        </View>
      </Sortable.Handle>
    </Sheetlet>
  );
}
