import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { reportError } from '@/components/ui/feedback';
import { hasCode } from '@/core/errors';
import { createQueue } from '@/core/jobs/queue';
import { subscribe, workspace } from '@/device/connection';
import { useLock } from '@/stores/lock';
import { askForGrant, dismissPrompt, holdGrant } from './grants';

interface GrantGateProps {
  id: string;
  /** The folder whose lock stands in while `id` is a new item that has not been saved. */
  newIn?: string;
  /** The prompt was dismissed, or what is shown came under a new lock. */
  onDismiss(): void;
  /** Shown until it is open. */
  cover?: ReactNode;
  children: ReactNode;
}

/** Shows its children only while this window may read `id`, and holds that grant meanwhile. */
export function GrantGate({ id, newIn, onDismiss, cover, children }: GrantGateProps): ReactNode {
  const [open, setOpen] = useState(false);
  const dismiss = useEffectEvent(onDismiss);
  const focused = useIsFocused();
  const isOnTop = useEffectEvent(() => focused);
  const checkAgain = useRef<() => void>(null);

  useEffect(() => {
    const inTurn = createQueue();
    let active = true;
    let asking = false;
    /** Undefined until it has been shown; null while it needs no grant. */
    let heldGate: string | null | undefined;
    let release: (() => void) | undefined;

    function admit(gateId: string | null): void {
      if (gateId !== heldGate) {
        const releaseFormer = release;
        release = gateId === null ? undefined : holdGrant(gateId);
        releaseFormer?.();
      }
      heldGate = gateId;
      if (active) setOpen(true);
      else release?.();
    }

    async function check(): Promise<void> {
      const subject = active && newIn && !(await workspace.library.entry(id)) ? newIn : id;
      const gate = active ? await workspace.lock.gate(subject) : null;
      if (!active) return;
      if (!gate || gate.open) return admit(gate?.id ?? null);
      setOpen(false);
      // A folder under its item's editor must neither displace that prompt nor navigate.
      if (!isOnTop()) return;
      const wasShown = heldGate !== undefined;
      // A folder that is being locked from inside is left when that ends.
      if (!wasShown && useLock.getState().work) return;
      asking = !wasShown || heldGate === gate.id;
      const granted = asking ? await askForGrant(subject) : null;
      asking = false;
      if (granted) return admit(granted.gateId);
      if (active) dismiss();
      active = false;
    }

    // Under the app lock nothing can be asked, and this gate is about to be unmounted.
    const recheck = (): void =>
      void inTurn(check).catch((error: unknown) => !hasCode(error, 'lock.appLocked') && reportError(error));
    checkAgain.current = recheck;
    const stops = [
      subscribe(
        (event) =>
          (event.type === 'lock' || (event.type === 'records' && event.ids.includes(id))) && recheck(),
      ),
      useLock.subscribe(({ work }, before) => before.work && !work && recheck()),
    ];
    return () => {
      active = false;
      for (const stop of stops) stop();
      if (asking) dismissPrompt();
      release?.();
    };
  }, [id, newIn]);
  useEffect(() => checkAgain.current?.(), [id, newIn, focused]);

  return open ? children : cover;
}
