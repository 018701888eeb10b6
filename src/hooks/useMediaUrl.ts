import { useEffect, useState } from 'react';
import { reportError } from '@/components/ui/feedback';
import { hasCode } from '@/core/errors';
import { workspace } from '@/device/connection';
import { useWorkspaceEvent } from './useWorkspaceEvent';

/** The item is about to be covered by a lock, which says all there is to say. */
const EXPECTED = ['lock.needsGrant', 'lock.appLocked'] as const;

/** A URL for an attachment, for as long as the component lives and this window may read the item. */
export function useMediaUrl(itemId: string, attachmentId: string | null | undefined): string | undefined {
  const [attempt, setAttempt] = useState(0);
  const [published, setPublished] = useState<{ key: string; url: string }>();
  const key = `${itemId}/${attachmentId}/${attempt}`;
  const url = published?.key === key ? published.url : undefined;

  useWorkspaceEvent('withdrawn', ({ urls }) => {
    if (url && urls.includes(url)) setAttempt(attempt + 1);
  });

  useEffect(() => {
    if (!attachmentId) return;
    let wanted = true;
    const request = workspace.media.url(itemId, attachmentId);
    request.then(
      (fresh) => wanted && setPublished({ key, url: fresh }),
      (error: unknown) => {
        if (wanted && !EXPECTED.some((code) => hasCode(error, code))) reportError(error);
      },
    );
    return () => {
      wanted = false;
      request
        .then(
          (fresh) => workspace.media.release(fresh),
          () => undefined,
        )
        .catch(reportError);
    };
  }, [itemId, attachmentId, key]);

  return url;
}
