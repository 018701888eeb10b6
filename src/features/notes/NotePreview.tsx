import { ListChecks } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label } from '@/components/ui';
import type { PreviewOf } from '@/core/kinds';
import { useFormat } from '@/i18n/useFormat';
import { EMBED_ICONS } from './embedIcons';

export function NotePreview({ preview }: { preview: PreviewOf<'note'> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { excerpt, tasks, ticked, embeds } = preview;
  return (
    <View className="gap-2">
      {excerpt !== '' && (
        <Label variant="small" tone="soft" userText numberOfLines={2}>
          {excerpt.replaceAll('\n', ' · ')}
        </Label>
      )}
      {tasks + embeds.length > 0 && (
        <View className="flex-row items-center gap-2">
          {tasks > 0 && (
            <>
              <Glyph icon={ListChecks} size={16} tone="accent" />
              <Label variant="small" tone="soft">
                {t('notes.progress', { done: format.number(ticked), total: format.number(tasks) })}
              </Label>
              <View className="me-1 h-1 w-16 overflow-hidden rounded-chip bg-hairline">
                <View className="h-full bg-accent" style={{ width: `${(100 * ticked) / tasks}%` }} />
              </View>
            </>
          )}
          {embeds.map((type) => (
            <Glyph key={type} icon={EMBED_ICONS[type]} size={16} tone="soft" />
          ))}
        </View>
      )}
    </View>
  );
}
