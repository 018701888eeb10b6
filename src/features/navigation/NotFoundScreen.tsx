import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <Blank
        title={t('common.notFound')}
        action={{ label: t('common.home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
