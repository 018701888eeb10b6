import { View } from 'react-native';
import { Label } from '@/components/ui';
import { letteringFor, LINE_HEIGHT } from '@/core/boards/lettering';

export function TextCard({ text, w, h }: { text: string; w: number; h: number }) {
  const { fontSize, padding } = letteringFor(text, { w, h });
  return (
    <View
      className="flex-1 justify-center border border-hairline bg-card"
      style={{ paddingHorizontal: padding }}
    >
      <Label
        userText
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT, textAlign: 'center' }}
      >
        {text}
      </Label>
    </View>
  );
}
