import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWholeWordSize } from '@/theme/typefaces/useWholeWordSize';
import { webProps } from '../primitives/webProps';
import { Label, TitleStroke } from '../themed';

const LEVELS = {
  1: { variant: 'display', strokeWidth: 132 },
  2: { variant: 'heading', strokeWidth: 72 },
} as const;

/** A title over the theme's stroke, which is never longer than the words. */
export function Heading({ level, children }: { level: keyof typeof LEVELS; children: string }): ReactNode {
  const { variant, strokeWidth } = LEVELS[level];
  const [textWidth, setTextWidth] = useState<number>(strokeWidth);
  const [room, setRoom] = useState(Infinity);
  const size = useWholeWordSize(variant, children, room);
  return (
    <View
      className="items-start"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}
    >
      <Label
        role="heading"
        variant={variant}
        numberOfLines={2}
        userText
        className="max-w-full"
        style={size}
        onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width || strokeWidth)}
        {...webProps({ 'aria-level': level })}
      >
        {children}
      </Label>
      <TitleStroke width={Math.min(textWidth, strokeWidth)} />
    </View>
  );
}

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <View className="px-1.5 pt-2">
      <Heading level={2}>{children}</Heading>
    </View>
  );
}
