import { CircleSlash } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Label, ListRow, Sheetlet } from '@/components/ui';
import type { SyncResult } from '@/core/sync/types';
import { ConflictList } from './ConflictList';
import { Counts } from './Counts';
import { FailureNotice } from './FailureNotice';

const MAX_LISTED = 50;

/** `children` is what can be done about a failure. */
export function ResultCard({ result, children }: { result: SyncResult; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { deviceName: name, sent, received, conflictIds, skipped, failure } = result;
  const rest = ({ length }: unknown[]): ReactNode =>
    length > MAX_LISTED && (
      <Label variant="small" tone="soft">
        {t('sync.andMore', { count: length - MAX_LISTED })}
      </Label>
    );
  return (
    <Sheetlet className="gap-3 p-4">
      <Label role="status" variant="title">
        {t(failure ? 'sync.notSynced' : 'sync.synced', { name })}
      </Label>
      {failure && <FailureNotice failure={failure} />}
      <Counts sent={sent} received={received} conflicts={conflictIds.length} />
      {failure && sent + received > 0 && (
        <Label variant="small" tone="soft">
          {t('sync.keptSoFar')}
        </Label>
      )}
      {conflictIds.length > 0 && <ConflictList ids={conflictIds.slice(0, MAX_LISTED)} />}
      {rest(conflictIds)}
      {skipped.slice(0, MAX_LISTED).map(({ id, title, reason }) => (
        <ListRow
          key={id}
          icon={CircleSlash}
          label={title === null ? t('sync.lockedItem') : title || t('common.untitled')}
          detail={t(`sync.skipped.${reason}`)}
        />
      ))}
      {rest(skipped)}
      {children}
    </Sheetlet>
  );
}
