import {
  BringToFront,
  Image as ImageIcon,
  Pencil,
  PenTool,
  Play,
  Scan,
  SendToBack,
  Trash2,
  Type,
  Video,
  ZoomIn,
  ZoomOut,
  type LucideIcon,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { centreOf, showingAll, zoomed } from '@/core/boards/camera';
import type { BoardElement, ElementContent } from '@/core/boards/schema';
import { Tray } from '../drawing/Tray';
import type { BoardEdits } from './edits';
import { ZOOM_STEP } from './keys';
import type { BoardStage } from './useStage';

const ADDABLE: [ElementContent['type'], LucideIcon][] = [
  ['image', ImageIcon],
  ['video', Video],
  ['text', Type],
  ['drawing', PenTool],
];

interface BoardTraysProps {
  elements: BoardElement[];
  stage: BoardStage;
  edits: BoardEdits;
  onAdd(type: ElementContent['type']): void;
  onOpen(element: BoardElement): void;
}

export function BoardTrays({
  elements,
  stage: { selected, view, look },
  edits,
  onAdd,
  onOpen,
}: BoardTraysProps) {
  const { t } = useTranslation();
  const zoomBy = (factor: number) => look((camera) => zoomed(camera, centreOf(view), factor));
  const type = selected?.content.type;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-3 items-center gap-2">
      {selected && (
        <Tray>
          {type !== 'image' && (
            <IconButton
              icon={type === 'video' ? Play : Pencil}
              label={type === 'video' ? t('common.play') : t('boards.edit')}
              onPress={() => onOpen(selected)}
            />
          )}
          <IconButton
            icon={BringToFront}
            label={t('boards.forward')}
            disabled={selected.id === elements.at(-1)?.id}
            onPress={() => edits.raise(selected, 1)}
          />
          <IconButton
            icon={SendToBack}
            label={t('boards.backward')}
            disabled={selected.id === elements[0]?.id}
            onPress={() => edits.raise(selected, -1)}
          />
          <IconButton
            icon={Trash2}
            tone="danger"
            label={t('common.delete')}
            onPress={() => edits.remove(selected)}
          />
        </Tray>
      )}
      <View pointerEvents="box-none" className="flex-row flex-wrap justify-center gap-2">
        <Tray>
          {ADDABLE.map(([kind, icon]) => (
            <IconButton key={kind} icon={icon} label={t(`boards.add.${kind}`)} onPress={() => onAdd(kind)} />
          ))}
        </Tray>
        <Tray>
          <IconButton icon={ZoomOut} label={t('boards.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconButton
            icon={Scan}
            label={t('boards.showAll')}
            onPress={() => look(() => showingAll(elements, view))}
          />
          <IconButton icon={ZoomIn} label={t('boards.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        </Tray>
      </View>
    </View>
  );
}
