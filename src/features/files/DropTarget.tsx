import { useFocusEffect } from 'expo-router';
import { Import } from 'lucide-react-native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label } from '@/components/ui';
import type { ImportKind } from '@/core/files/examine';
import { watchDrops } from '@/device/pickers';
import { startImport } from './importQueue';

export interface FrameProps {
  folderId: string | null;
  children: ReactNode;
}

/** Imports what is dropped anywhere on the window while this list is in front. */
export function DropTarget({ kind, folderId, children }: FrameProps & { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const [hovering, setHovering] = useState(false);
  useFocusEffect(
    useCallback(
      () =>
        watchDrops({
          onHover: setHovering,
          onDrop: (files) => startImport(Promise.resolve(files), { kind, folderId }),
        }),
      [kind, folderId],
    ),
  );

  return (
    <View className="flex-1">
      {children}
      {hovering && (
        <View
          pointerEvents="none"
          className="absolute inset-3 items-center justify-center gap-2 rounded-card border-2 border-dashed border-accent bg-card"
        >
          <Glyph icon={Import} size={40} tone="accent" />
          <Label variant="heading">{t('files.drop')}</Label>
        </View>
      )}
    </View>
  );
}
