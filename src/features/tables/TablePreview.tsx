import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Label } from '@/components/ui';
import type { PreviewOf } from '@/core/kinds';
import { createNotation } from '@/core/tables/notation';
import { useFormat } from '@/i18n/useFormat';
import { useThemeTokens } from '@/theme';

/** The table's first cells, with their calculated values. */
export function TablePreview({ preview }: { preview: PreviewOf<'table'> }): ReactNode {
  const format = useFormat();
  const { show } = useMemo(() => createNotation(format), [format]);
  const { grid: borderColor, cell: backgroundColor } = useThemeTokens().content.table;
  return (
    <View className="mt-1 max-w-md border-s border-t" style={{ borderColor, backgroundColor }}>
      {preview.corner.map((values, row) => (
        <View key={row} className="flex-row">
          {values.map((value, column) => (
            <View
              key={column}
              className="min-h-6 flex-1 flex-row items-center border-b border-e px-1.5"
              style={{ borderColor, justifyContent: typeof value === 'string' ? 'flex-start' : 'flex-end' }}
            >
              <Label variant="small" tone="soft" userText numberOfLines={1} className="shrink">
                {show(value)}
              </Label>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
