import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Drawing, Stroke } from '@/core/drawing';
import { floodFill } from '@/core/drawing/fill';
import { followPointer, IDLE_HAND, strokeFrom, type Brush, type PointerSample } from '@/core/drawing/hand';
import type { Point } from '@/core/drawing/points';
import { PointerArea } from '@/device/pointers';
import { useTheme } from '@/theme';
import { StrokeLayer } from './StrokeLayer';
import { useSize } from './useSize';

/** New strokes go on a layer of their own, which joins the one below this many at a time. */
const FRESH_STROKES = 100;

interface DrawingSurfaceProps extends Brush {
  drawing: Drawing;
  onChange(drawing: Drawing): void;
}

/** Paper to draw on, as wide as its parent. */
export function DrawingSurface({ drawing, onChange, ...brush }: DrawingSurfaceProps) {
  const { t } = useTranslation();
  const { canvas } = useTheme().content;
  const [shown, onLayout] = useSize();
  const [wet, setWet] = useState<Stroke | null>(null);
  const hand = useRef(IDLE_HAND);

  function finish(trail: Point[]) {
    const stroke = strokeFrom(trail, brush, drawing);
    if (stroke) return onChange({ ...drawing, strokes: [...drawing.strokes, stroke] });
    const filled = brush.tool === 'fill' ? floodFill(drawing, trail[0]!, brush.color) : drawing;
    if (filled !== drawing) onChange(filled);
  }

  function follow(sample: PointerSample) {
    if (!shown) return;
    const scale = drawing.width / shown.width;
    const step = followPointer(hand.current, { ...sample, x: sample.x * scale, y: sample.y * scale });
    const { trail } = step.hand;
    if (trail !== hand.current.trail) setWet(trail && strokeFrom(trail.points, brush, drawing));
    hand.current = step.hand;
    if (step.finished) finish(step.finished);
  }

  const { width, height, strokes } = drawing;
  const settled = strokes.length - (strokes.length % FRESH_STROKES);
  const layers = [strokes.slice(0, settled), strokes.slice(settled), wet ? [wet] : []];

  return (
    <View
      style={{ width: '100%', aspectRatio: width / height, backgroundColor: canvas.paper }}
      onLayout={onLayout}
    >
      <PointerArea label={t('drawing.canvas')} cursor="crosshair" onPointer={follow}>
        {layers.map((layer, at) => (
          <StrokeLayer key={at} width={width} height={height} strokes={layer} palette={canvas} isolated />
        ))}
      </PointerArea>
    </View>
  );
}
