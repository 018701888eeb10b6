import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';

export function LoadFailure({
  error,
  className,
  onRetry,
}: {
  error: Error | null;
  className?: string;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <View className={className}>
      <Notice
        tone="danger"
        message={errorMessage(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
