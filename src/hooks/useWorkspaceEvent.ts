import { useEffect, useEffectEvent } from 'react';
import type { WorkspaceEvent } from '@/core/workspace/events';
import { subscribe } from '@/device/connection';

type EventOf<Type> = Extract<WorkspaceEvent, { type: Type }>;

export function useWorkspaceEvent<Type extends WorkspaceEvent['type']>(
  type: Type,
  handler: (event: EventOf<Type>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(
    () =>
      subscribe((event) => {
        if (event.type === type) handle(event as EventOf<Type>);
      }),
    [type],
  );
}
