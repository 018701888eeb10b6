import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { panned, revealing, zoomed } from '@/core/boards/camera';
import type { BoardElement } from '@/core/boards/schema';
import { clamp } from '@/core/drawing/points';
import { PointerArea } from '@/device/pointers';
import type { WheelTurn } from '@/device/pointers.types';
import { useThemeTokens } from '@/theme';
import type { BoardEdits } from './edits';
import { ElementFace } from './ElementFace';
import { cameraAfterKey, elementAfterKey } from './keys';
import { frameStyle } from './placement';
import { Selection } from './Selection';
import type { BoardStage } from './useStage';

interface BoardCanvasProps {
  itemId: string;
  elements: BoardElement[];
  stage: BoardStage;
  edits: BoardEdits;
  onOpen(element: BoardElement): void;
}

export function BoardCanvas({ itemId, elements, stage, edits, onOpen }: BoardCanvasProps) {
  const { t } = useTranslation();
  const { shadows } = useThemeTokens();
  const { camera, selected, view, look, select } = stage;

  function onWheel({ x, y, deltaX, deltaY, zooming }: WheelTurn) {
    // A wheel's notch reports ten times what a trackpad's pinch does.
    const factor = Math.exp(-clamp(deltaY, -25, 25) / 100);
    look((now) => (zooming ? zoomed(now, { x, y }, factor) : panned(now, -deltaX, -deltaY)));
  }

  function onKey(key: string, shift: boolean): boolean {
    if (!selected) {
      const moved = cameraAfterKey(camera, key, view);
      if (moved) look(() => moved);
      return moved !== null;
    }
    const changed = elementAfterKey(selected, key, shift, camera.zoom);
    if (changed) edits.replace(changed);
    else if (key === 'PageUp' || key === 'PageDown') edits.raise(selected, key === 'PageUp' ? 1 : -1);
    else if (key === 'Delete' || key === 'Backspace') edits.remove(selected);
    else if (key === 'Enter') onOpen(selected);
    else if (key === 'Escape') select(null);
    else return false;
    return true;
  }

  function reach(element: BoardElement) {
    select(element.id);
    look((now) => revealing(now, element, view));
  }

  return (
    <PointerArea
      label={t('drawing.canvas')}
      cursor="default"
      onPointer={stage.onPointer}
      onWheel={onWheel}
      onKey={onKey}
    >
      <View
        pointerEvents="none"
        className="absolute inset-0"
        style={{
          transformOrigin: 'left top',
          transform: [{ translateX: camera.x }, { translateY: camera.y }, { scale: camera.zoom }],
        }}
      >
        {elements.map((stored) => {
          const element = stored.id === selected?.id ? selected : stored;
          const { id, content, w, h } = element;
          return (
            <View
              key={id}
              accessible
              role="button"
              tabIndex={0}
              aria-label={content.type === 'text' ? content.text : t(`boards.types.${content.type}`)}
              onFocus={() => reach(element)}
              accessibilityActions={[{ name: 'activate' }]}
              onAccessibilityAction={() => reach(element)}
              style={[frameStyle(element), content.type !== 'image' && { boxShadow: shadows.card }]}
            >
              <ElementFace itemId={itemId} content={content} w={w} h={h} />
            </View>
          );
        })}
      </View>
      {selected && <Selection frame={selected} camera={camera} />}
    </PointerArea>
  );
}
