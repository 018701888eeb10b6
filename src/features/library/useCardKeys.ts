import { webProps } from '@/components/ui';
import type { Entry } from '@/core/library/types';
import { useFormat } from '@/i18n/useFormat';
import type { Selection } from './useSelection';

export const cardId = (entry: Entry): string => `entry-${entry.id}`;

function focus(entry: Entry | undefined): void {
  if (entry) document.getElementById(cardId(entry))?.focus();
}

/** Props for a list's container. Recycled cells are in no order in the page, so the arrows follow the data. */
export function useCardKeys(
  entries: Entry[],
  columns: number,
  selection: Selection | undefined,
  onDelete: ((entries: Entry[]) => void) | undefined,
): object {
  const forward = useFormat().isRtl ? -1 : 1;
  const steps: Record<string, number> = {
    ArrowDown: columns,
    ArrowUp: -columns,
    ArrowRight: forward,
    ArrowLeft: -forward,
  };

  return webProps({
    onKeyDown(event) {
      const index = entries.findIndex((entry) => cardId(entry) === (event.target as HTMLElement).id);
      const focused = entries[index];
      const step = steps[event.key];
      if (!focused) return;
      if (step) {
        event.preventDefault();
        focus(entries[index + step]);
      } else if (event.key === 'Escape') {
        selection?.end();
      } else if (onDelete && !event.repeat && (event.key === 'Delete' || event.key === 'Backspace')) {
        focus(entries[index + 1] ?? entries[index - 1]);
        onDelete(selection?.active ? selection.entries : [focused]);
      }
    },
  });
}
