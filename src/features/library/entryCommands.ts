import { reportError, toast } from '@/components/ui/feedback';
import type { Entry } from '@/core/library/types';
import { workspace } from '@/device/connection';
import { i18n } from '@/i18n';
import { withGrants } from '../lock/grants';

type EntryRef = Pick<Entry, 'id' | 'protected'>;

/** Runs `work` on the entries' ids, once the password is given where it is needed. False when that is dismissed. */
export async function withAccess(
  entries: EntryRef[],
  work: (ids: string[]) => Promise<void>,
): Promise<boolean> {
  const guarded = entries.filter((entry) => entry.protected).map((entry) => entry.id);
  const done = await withGrants(guarded, async () => {
    await work(entries.map((entry) => entry.id));
    return true;
  });
  return done ?? false;
}

/** As `withAccess`, but a failure is shown, and gives false. */
export function attempt(entries: EntryRef[], work: (ids: string[]) => Promise<void>): Promise<boolean> {
  return withAccess(entries, work).catch((error: unknown) => {
    reportError(error);
    return false;
  });
}

/** Restoring reveals nothing, so it asks for no password. */
export function restoreEntries(entries: EntryRef[]): Promise<boolean> {
  return attempt([], () => workspace.trash.restore(entries.map((entry) => entry.id)));
}

export async function trashEntries(entries: EntryRef[]): Promise<boolean> {
  const done = await attempt(entries, (ids) => workspace.trash.add(ids));
  if (done)
    toast(i18n.t('library.trashed'), {
      label: i18n.t('common.undo'),
      onPress: () => restoreEntries(entries),
    });
  return done;
}
