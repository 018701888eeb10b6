import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Miniature } from '@/core/drawing/miniature';
import { resolvePaint } from '@/core/drawing/paint';
import { useThemeTokens } from '@/theme';

/** Fills its parent with paper, and centres the drawing on it. */
export function MiniatureView({ miniature }: { miniature: Miniature }) {
  const { canvas } = useThemeTokens().content;
  return (
    <View className="absolute inset-0" style={{ backgroundColor: canvas.paper }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${miniature.width} ${miniature.height}`}>
        {miniature.marks.map(([d, paint, lineWidth, opacity], at) => (
          <Path
            key={at}
            d={d}
            fill={lineWidth === 0 ? resolvePaint(paint, canvas) : 'none'}
            stroke={resolvePaint(paint, canvas)}
            strokeWidth={lineWidth}
            strokeOpacity={opacity}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
