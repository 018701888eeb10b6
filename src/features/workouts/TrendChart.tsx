import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Label, Sheetlet } from '@/components/ui';
import { Unmirrored } from '@/components/ui/layout/Unmirrored';
import type { PayloadOf } from '@/core/kinds';
import { trendOf } from '@/core/workouts/trend';
import { fromKilograms, toKilograms } from '@/core/workouts/units';
import { useThemeTokens } from '@/theme';
import { useMeasures } from './useMeasures';

const HEIGHT = 160;
const INSET = 8;
/** With more readings than this, their dots would hide the line. */
const MOST_DOTS = 40;

/** `weighIns` are oldest first. */
export function TrendChart({ weighIns }: { weighIns: PayloadOf<'weighIn'>[] }): ReactNode {
  const { t } = useTranslation();
  const { chart } = useThemeTokens().content;
  const { unit, weight, day } = useMeasures();
  const [width, setWidth] = useState(0);
  const [first] = weighIns;
  const last = weighIns.at(-1);
  if (!first || !last) return null;

  const { low, high, points } = trendOf(
    weighIns.map(({ date, weightKg }) => ({ date, weight: fromKilograms(weightKg, unit) })),
  );
  const floor = HEIGHT - INSET;
  const yOf = (share: number): number => floor - share * (floor - INSET);
  const dots = points.map(({ x, y }) => ({ cx: INSET + x * (width - 2 * INSET), cy: yOf(y) }));
  const line = dots.map(({ cx, cy }) => `${cx},${cy}`).join(' ');
  const small = (text: string): ReactNode => (
    <Label variant="small" tone="soft" userText>
      {text}
    </Label>
  );

  return (
    <Sheetlet
      accessible
      role="img"
      aria-label={t('workouts.trend', { first: weight(first.weightKg), last: weight(last.weightKg) })}
      className="m-1.5 p-4"
    >
      <Unmirrored className="flex-row gap-2">
        <View className="justify-between" style={{ height: HEIGHT }}>
          {small(weight(toKilograms(high, unit)))}
          {small(weight(toKilograms(low, unit)))}
        </View>
        <View className="flex-1 gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {[0, 0.5, 1].map((share) => (
              <Line key={share} x1={0} x2={width} y1={yOf(share)} y2={yOf(share)} stroke={chart.grid} />
            ))}
            <Polygon
              points={`${dots[0]?.cx},${floor} ${line} ${dots.at(-1)?.cx},${floor}`}
              fill={chart.fill}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={chart.line}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {dots.length <= MOST_DOTS &&
              dots.map((dot, index) => <Circle key={index} {...dot} r={4} fill={chart.point} />)}
          </Svg>
          <View className={`flex-row ${first.date === last.date ? 'justify-center' : 'justify-between'}`}>
            {small(day(first.date))}
            {first.date !== last.date && small(day(last.date))}
          </View>
        </View>
      </Unmirrored>
    </Sheetlet>
  );
}
