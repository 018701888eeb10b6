import { useEffect, useRef, type PointerEvent } from 'react';
import type { PointerSample } from '@/core/drawing/hand';
import type { PointerAreaProps } from './pointers.types';

/** Gesture Handler names one device for a whole gesture; pointer events tell a pen from the palm beside it. */
export function PointerArea({ label, cursor, onPointer, onWheel, onKey, children }: PointerAreaProps) {
  const area = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const element = area.current;
    if (!element || !onWheel) return;
    const listener = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const { clientX, clientY, deltaX, deltaY, ctrlKey, metaKey } = event;
      onWheel({ x: clientX - left, y: clientY - top, deltaX, deltaY, zooming: ctrlKey || metaKey });
    };
    // React's own wheel listeners are passive, and could not keep the page from zooming.
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [onWheel]);

  const report = (phase: PointerSample['phase']) => (event: PointerEvent<HTMLDivElement>) => {
    if (phase === 'down') {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const device = event.pointerType as PointerSample['device'];
    // The browser folds a frame's samples into one event; a quick curve needs them all.
    const folded = event.nativeEvent.getCoalescedEvents();
    for (const { clientX, clientY } of folded.length > 0 ? folded : [event]) {
      onPointer({
        phase,
        id: event.pointerId,
        device,
        x: clientX - left,
        y: clientY - top,
        time: event.timeStamp,
      });
    }
  };

  return (
    <div
      ref={area}
      role={onKey ? 'application' : 'img'}
      aria-label={label}
      tabIndex={onKey ? 0 : -1}
      dir="ltr"
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        outlineOffset: -3,
        outlineStyle: onKey ? undefined : 'none',
        touchAction: 'none',
        userSelect: 'none',
        cursor,
      }}
      onPointerDown={report('down')}
      onPointerMove={report('move')}
      onPointerUp={report('up')}
      onPointerCancel={report('cancel')}
      onKeyDown={(event) => {
        if (!event.ctrlKey && !event.metaKey && onKey?.(event.key, event.shiftKey)) event.preventDefault();
      }}
    >
      {children}
    </div>
  );
}
