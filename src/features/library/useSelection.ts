import { useState } from 'react';
import type { Entry } from '@/core/library/types';
import { tap } from '@/device/haptics';
import { useBackAction } from '../navigation/useBackAction';

export interface Selection {
  active: boolean;
  entries: Entry[];
  has(entry: Entry): boolean;
  toggle(entry: Entry): void;
  set(entries: Entry[]): void;
  end(): void;
}

export function useSelection(): Selection {
  const [chosen, setChosen] = useState<Map<string, Entry>>(new Map());
  const active = chosen.size > 0;
  const end = (): void => setChosen(new Map());
  useBackAction(active ? end : undefined);

  return {
    active,
    entries: [...chosen.values()],
    has: (entry) => chosen.has(entry.id),
    toggle(entry) {
      tap();
      setChosen((current) => {
        const next = new Map(current);
        if (!next.delete(entry.id)) next.set(entry.id, entry);
        return next;
      });
    },
    set: (entries) => setChosen(new Map(entries.map((entry) => [entry.id, entry]))),
    end,
  };
}
