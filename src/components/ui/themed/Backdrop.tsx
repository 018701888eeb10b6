import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useLook } from '@/theme/look';
import type { Glow, Ornament } from '@/theme/types';
import { MIRRORED } from './mirrored';
import { Picture } from './Picture';
import { TextureLayer } from './TextureLayer';

const CORNERS: Record<Ornament['corner'], ViewStyle> = {
  topStart: { top: 0, start: 0 },
  topEnd: { top: 0, end: 0 },
  bottomStart: { bottom: 0, start: 0 },
  bottomEnd: { bottom: 0, end: 0 },
};

function Light({ glow }: { glow: Glow }): ReactNode {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={glow.x} cy={glow.y} r={glow.radius}>
          <Stop offset={0} stopColor={glow.color} stopOpacity={glow.opacity} />
          <Stop offset={0.5} stopColor={glow.color} stopOpacity={glow.opacity * 0.35} />
          <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${id})`} />
    </Svg>
  );
}

const GroundLayers = memo(function GroundLayers({ scale }: { scale: number }): ReactNode {
  const { theme, isRtl } = useLook();
  const { ground, colors } = theme;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {colors.groundEnd !== colors.ground && (
        <LinearGradient colors={[colors.ground, colors.groundEnd]} style={StyleSheet.absoluteFill} />
      )}
      {ground.glows?.map((glow, index) => (
        <Light key={index} glow={isRtl ? { ...glow, x: 1 - glow.x } : glow} />
      ))}
      {ground.texture && <TextureLayer texture={ground.texture} />}
      {ground.trims?.map((trim, index) => (
        <View key={index} className="absolute" style={trim} />
      ))}
      {ground.ornaments?.map((ornament, index) => (
        <View key={index} className="absolute" style={[CORNERS[ornament.corner], isRtl && MIRRORED]}>
          <Picture illustration={ornament} scale={scale} />
        </View>
      ))}
    </View>
  );
});

interface BackdropProps extends ViewProps {
  /** Shrinks the ornaments, for a miniature. */
  scale?: number;
}

/** The theme's ground. It fills its parent, with its children on top. */
export function Backdrop({ scale = 1, style, children, ...view }: BackdropProps): ReactNode {
  const { colors } = useLook().theme;
  return (
    <View {...view} style={[{ flex: 1, backgroundColor: colors.ground }, style]}>
      <GroundLayers scale={scale} />
      {children}
    </View>
  );
}
