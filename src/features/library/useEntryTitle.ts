import { useTranslation } from 'react-i18next';
import type { Entry } from '@/core/library/types';

export function useEntryTitle(): (entry: Pick<Entry, 'title' | 'conflict'> & { locked?: boolean }) => string {
  const { t } = useTranslation();
  return (entry) => {
    // What has outlived its locked folder keeps its title encrypted.
    const title = entry.title.trim() || t(entry.locked ? 'sync.lockedItem' : 'common.untitled');
    return entry.conflict ? t('library.conflictTitle', { title }) : title;
  };
}

/** What a screen reader calls an entry: its title, and its padlock. */
export function useEntryLabel(): (entry: Entry) => string {
  const { t } = useTranslation();
  const titleOf = useEntryTitle();
  return (entry) => (entry.locked ? `${titleOf(entry)}, ${t('library.locked')}` : titleOf(entry));
}
