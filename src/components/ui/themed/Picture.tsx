import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Illustration } from '@/theme/types';

export function Picture({
  illustration,
  scale = 1,
}: {
  illustration: Illustration;
  scale?: number;
}): ReactNode {
  const { width, height, marks } = illustration;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      {marks.map((mark, index) => (
        <Path
          key={index}
          d={mark.d}
          fill={mark.fill ?? 'none'}
          stroke={mark.stroke}
          strokeWidth={mark.width}
          strokeDasharray={mark.dash}
          strokeLinecap={mark.sharp ? 'butt' : 'round'}
          strokeLinejoin={mark.sharp ? 'miter' : 'round'}
          opacity={mark.opacity}
          transform={mark.transform}
        />
      ))}
    </Svg>
  );
}
