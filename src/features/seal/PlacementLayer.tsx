import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PointerSample } from '@/core/drawing/hand';
import { distance, type Point, type Size } from '@/core/drawing/points';
import { heightOf, type Placement } from '@/core/seal/placement';
import type { Signature } from '@/core/seal/signature';
import { PointerArea } from '@/device/pointers';
import { EXPORT_CANVAS } from '@/theme';
import { SignatureInk } from './SignatureInk';

interface PlacementLayerProps {
  signature: Signature;
  placement: Placement;
  /** The page's size on screen. */
  page: Size;
  onChange(placement: Placement): void;
}

/** Half of a 44-point target. */
const HANDLE_REACH = 22;
const HANDLE = 16;
const NUDGES: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
// The page is paper in every theme.
const { inks, paper } = EXPORT_CANVAS;

/** Lies over the page. Dragging moves the signature, its corner resizes it, and a press elsewhere fetches it. */
export function PlacementLayer({ signature, placement, page, onChange }: PlacementLayerProps): ReactNode {
  const { t } = useTranslation();
  const drag = useRef<{ id: number; follow(point: Point): Placement } | null>(null);
  const left = placement.x * page.width;
  const top = placement.y * page.height;
  const width = placement.width * page.width;
  const height = heightOf(placement, signature.box, page) * page.height;

  function grab(from: Point): (point: Point) => Placement {
    const middle = { x: left + width / 2, y: top + height / 2 };
    // A small signature lies wholly within reach of its own handle.
    if (
      distance(from, { x: left + width, y: top + height }) < Math.min(HANDLE_REACH, distance(from, middle))
    ) {
      return ({ x }) => ({
        ...placement,
        width: Math.min(width + x - from.x, page.width - left) / page.width,
      });
    }
    const inside = Math.abs(from.x - middle.x) <= width / 2 && Math.abs(from.y - middle.y) <= height / 2;
    const held = inside ? from : middle;
    return ({ x, y }) => ({
      ...placement,
      x: (left + x - held.x) / page.width,
      y: (top + y - held.y) / page.height,
    });
  }

  function onPointer(sample: PointerSample): void {
    if (sample.phase === 'down') drag.current ??= { id: sample.id, follow: grab(sample) };
    if (drag.current?.id !== sample.id) return;
    if (sample.phase !== 'cancel') onChange(drag.current.follow(sample));
    if (sample.phase === 'up' || sample.phase === 'cancel') drag.current = null;
  }

  function onKey(key: string, shift: boolean): boolean {
    const nudge = NUDGES[key];
    if (!nudge) return false;
    const step = shift ? 0.05 : 0.005;
    onChange({ ...placement, x: placement.x + nudge.x * step, y: placement.y + nudge.y * step });
    return true;
  }

  return (
    <PointerArea label={t('seal.placeHint')} cursor="default" onPointer={onPointer} onKey={onKey}>
      <View
        testID="placed-signature"
        pointerEvents="none"
        className="absolute"
        style={{ left, top, width, height }}
      >
        <SignatureInk signature={signature} color={inks.ink} />
        <View className="absolute -inset-px border border-dashed" style={{ borderColor: inks.blue }} />
        <View
          className="absolute rounded-full border-2"
          style={{
            left: width - HANDLE / 2,
            top: height - HANDLE / 2,
            width: HANDLE,
            height: HANDLE,
            backgroundColor: inks.blue,
            borderColor: paper,
          }}
        />
      </View>
    </PointerArea>
  );
}
