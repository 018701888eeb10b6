import { router } from 'expo-router';
import { ChevronLeft } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../primitives/IconButton';
import { Label } from '../themed';
import { Heading } from './Heading';

export interface ScreenHeaderProps {
  title?: string;
  caption?: string;
  /** True goes to the previous screen. */
  back?: boolean | (() => void);
  actions?: ReactNode;
}

/** A screen opened by its address has nothing behind it, and goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, caption, back, actions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  if (!title && !back && !actions) return null;
  return (
    <View className={`flex-row items-center gap-1 pb-3 pe-3 pt-4 ${back ? 'ps-2' : 'ps-6'}`}>
      {back && (
        <IconButton
          icon={ChevronLeft}
          mirrored
          label={t('common.back')}
          onPress={back === true ? goBack : back}
        />
      )}
      <View className="flex-1">
        {caption ? (
          <Label variant="caption" tone="soft" numberOfLines={3}>
            {caption}
          </Label>
        ) : null}
        {title ? <Heading level={1}>{title}</Heading> : null}
      </View>
      {actions}
    </View>
  );
}
