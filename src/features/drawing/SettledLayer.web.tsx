import { memo, useLayoutEffect, useRef } from 'react';
import { strokePath, type Stroke } from '@/core/drawing';
import { opacityOf, paintOf, resolvePaint } from '@/core/drawing/paint';
import type { SettledLayerProps } from './SettledLayer';
import { sameLayer } from './StrokeLayer';

const paths = new WeakMap<Stroke, Path2D>();

/** A bitmap: a browser visits every path of an SVG on each frame, even one that has not changed. */
export const SettledLayer = memo(
  function SettledLayer({ width, height, strokes, palette, shownWidth }: SettledLayerProps) {
    const element = useRef<HTMLCanvasElement>(null);

    useLayoutEffect(() => {
      const canvas = element.current!;
      const scale = (shownWidth * devicePixelRatio) / width;
      canvas.width = Math.round(width * scale);
      canvas.height = Math.round(height * scale);
      const context = canvas.getContext('2d')!;
      context.scale(canvas.width / width, canvas.height / height);
      for (const stroke of strokes) {
        if (!paths.has(stroke)) paths.set(stroke, new Path2D(strokePath(stroke)));
        context.fillStyle = resolvePaint(paintOf(stroke), palette);
        context.globalAlpha = opacityOf(stroke);
        context.fill(paths.get(stroke)!);
      }
    });

    return <canvas ref={element} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
  },
  (before, after) => before.shownWidth === after.shownWidth && sameLayer(before, after),
);
