import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Screen } from '@/components/ui';
import { Providers } from './Providers';

function Explanation({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <Blank
        title={t('common.crashed')}
        hint={error.message}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}

/** The router draws this in place of the root layout, and so outside its providers. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Providers>
      <Explanation {...props} />
    </Providers>
  );
}
