import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Label } from '@/components/ui';

interface PagerProps {
  label: string;
  /** Counted from 0. */
  at: number;
  total: number;
  onStep(step: -1 | 1): void;
}

export function Pager({ label, at, total, onStep }: PagerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-1">
      <IconButton
        icon={ChevronLeft}
        mirrored
        label={t('common.previous')}
        disabled={at <= 0}
        onPress={() => onStep(-1)}
      />
      <Label variant="small" tone="soft" aria-live="polite" className="min-w-20 shrink text-center">
        {label}
      </Label>
      <IconButton
        icon={ChevronRight}
        mirrored
        label={t('common.next')}
        disabled={at < 0 || at >= total - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
