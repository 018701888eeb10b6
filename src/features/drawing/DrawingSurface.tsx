import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Drawing, InkPalette, Stroke } from '@/core/drawing';
import { floodFill } from '@/core/drawing/fill';
import { followPointer, IDLE_HAND, strokeFrom, type Brush, type PointerSample } from '@/core/drawing/hand';
import type { Point, Size } from '@/core/drawing/points';
import { PointerArea } from '@/device/pointers';
import { useThemeTokens } from '@/theme';
import { SettledLayer } from './SettledLayer';
import { StrokeLayer } from './StrokeLayer';
import { useSize } from './useSize';

/** New strokes go on a layer of their own, which joins the one below this many at a time. */
const FRESH_STROKES = 100;

interface WetInkProps {
  page: Size;
  /** Units of the page to a point of the screen. */
  scale: number;
  brush: Brush;
  palette: InkPalette;
  onTrail(trail: Point[]): void;
  children: ReactNode;
}

/** Follows the hand over its children, which are not rendered again until the stroke ends. */
function WetInk({ page, scale, brush, palette, onTrail, children }: WetInkProps) {
  const { t } = useTranslation();
  const [wet, setWet] = useState<Stroke | null>(null);
  const hand = useRef(IDLE_HAND);

  function follow(sample: PointerSample) {
    const step = followPointer(hand.current, { ...sample, x: sample.x * scale, y: sample.y * scale });
    const { trail } = step.hand;
    if (trail !== hand.current.trail) setWet(trail && strokeFrom(trail.points, brush, page));
    hand.current = step.hand;
    if (step.finished) onTrail(step.finished);
  }

  return (
    <PointerArea label={t('drawing.canvas')} cursor="crosshair" onPointer={follow}>
      {children}
      <StrokeLayer {...page} strokes={wet ? [wet] : []} palette={palette} />
    </PointerArea>
  );
}

interface DrawingSurfaceProps extends Brush {
  drawing: Drawing;
  onChange(drawing: Drawing): void;
}

/** Paper to draw on, as wide as its parent. */
export function DrawingSurface({ drawing, onChange, ...brush }: DrawingSurfaceProps) {
  const { canvas } = useThemeTokens().content;
  const [shown, onLayout] = useSize();
  // On a busy phone two strokes can end between two renders.
  const latest = useRef(drawing);
  useLayoutEffect(() => {
    latest.current = drawing;
  });

  function addTrail(trail: Point[]) {
    const before = latest.current;
    const stroke = strokeFrom(trail, brush, before);
    if (stroke) latest.current = { ...before, strokes: [...before.strokes, stroke] };
    else if (brush.tool === 'fill') latest.current = floodFill(before, trail[0]!, brush.color);
    if (latest.current !== before) onChange(latest.current);
  }

  const { strokes, ...page } = drawing;
  const settled = strokes.length - (strokes.length % FRESH_STROKES);
  return (
    <View
      style={{ width: '100%', aspectRatio: page.width / page.height, backgroundColor: canvas.paper }}
      onLayout={onLayout}
    >
      {shown && (
        <WetInk
          page={page}
          scale={page.width / shown.width}
          brush={brush}
          palette={canvas}
          onTrail={addTrail}
        >
          <SettledLayer
            shownWidth={shown.width}
            {...page}
            strokes={strokes.slice(0, settled)}
            palette={canvas}
          />
          <StrokeLayer {...page} strokes={strokes.slice(settled)} palette={canvas} />
        </WetInk>
      )}
    </View>
  );
}
