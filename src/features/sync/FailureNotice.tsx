import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';
import { AppError } from '@/core/errors';
import type { Failure } from '@/core/sync/types';
import { explainPermission } from '@/features/permissions/explainPermission';

export function mayNeedAddress({ code }: Failure): boolean {
  return code === 'sync.notFound' || code === 'sync.refused';
}

export function FailureNotice({ failure: { code, details } }: { failure: Failure }): ReactNode {
  const { t } = useTranslation();
  const openSettings = {
    label: t('permissions.openSettings'),
    onPress: () => explainPermission('localNetwork'),
  };
  return (
    <Notice
      tone={code === 'sync.cancelled' ? 'info' : 'danger'}
      message={errorMessage(new AppError(code, details))}
      action={code === 'sync.localNetwork' ? openSettings : undefined}
    />
  );
}
