import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { strokePath, type Drawing, type InkPalette, type Stroke } from '@/core/drawing';
import { opacityOf, paintOf, resolvePaint } from '@/core/drawing/paint';

const StrokeShape = memo(function StrokeShape({ stroke, palette }: { stroke: Stroke; palette: InkPalette }) {
  return (
    <Path
      d={strokePath(stroke)}
      fill={resolvePaint(paintOf(stroke), palette)}
      fillOpacity={opacityOf(stroke)}
    />
  );
});

// Keys follow the strokes themselves, since a fill is inserted among them.
const keys = new WeakMap<Stroke, number>();
let lastKey = 0;

function keyOf(stroke: Stroke): number {
  if (!keys.has(stroke)) keys.set(stroke, ++lastKey);
  return keys.get(stroke)!;
}

export interface StrokeLayerProps extends Drawing {
  palette: InkPalette;
}

export const sameLayer = (before: StrokeLayerProps, after: StrokeLayerProps): boolean =>
  before.width === after.width &&
  before.height === after.height &&
  before.palette === after.palette &&
  before.strokes.length === after.strokes.length &&
  before.strokes.every((stroke, at) => stroke === after.strokes[at]);

/** Fills its parent. */
export const StrokeLayer = memo(function StrokeLayer({ width, height, strokes, palette }: StrokeLayerProps) {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {strokes.map((stroke) => (
          <StrokeShape key={keyOf(stroke)} stroke={stroke} palette={palette} />
        ))}
      </Svg>
    </View>
  );
}, sameLayer);
