import { memo } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { strokePath, type InkPalette, type Stroke } from '@/core/drawing';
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

/** On a phone every Svg is a bitmap of its own; a browser has to be asked. */
const OWN_BITMAP = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

interface StrokeLayerProps {
  width: number;
  height: number;
  strokes: Stroke[];
  palette: InkPalette;
  /** Keeps it from being painted again when a layer above it changes. */
  isolated?: boolean;
}

export const StrokeLayer = memo(
  function StrokeLayer({ width, height, strokes, palette, isolated }: StrokeLayerProps) {
    return (
      <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, isolated && OWN_BITMAP]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {strokes.map((stroke) => (
            <StrokeShape key={keyOf(stroke)} stroke={stroke} palette={palette} />
          ))}
        </Svg>
      </View>
    );
  },
  (before, after) =>
    before.width === after.width &&
    before.height === after.height &&
    before.palette === after.palette &&
    before.strokes.length === after.strokes.length &&
    before.strokes.every((stroke, at) => stroke === after.strokes[at]),
);
