import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useThemeTokens } from '@/theme';
import { useLook } from '@/theme/look';
import type { ScrollerProps } from './geometry';

/** One element scrolls both ways, so both scroll bars stay in view and the strips never lag. */
export function Scroller({
  label,
  body,
  corner,
  top,
  side,
  children,
  target,
  onScroll,
}: ScrollerProps): ReactNode {
  const { isRtl } = useLook();
  const background = useThemeTokens().content.table.header;
  const element = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    element.current?.scrollTo(isRtl ? -target.x : target.x, target.y);
  }, [target, isRtl]);

  return (
    <div
      ref={element}
      role="region"
      aria-label={label}
      tabIndex={0}
      onScroll={({ currentTarget }) =>
        onScroll({ x: Math.abs(currentTarget.scrollLeft), y: currentTarget.scrollTop })
      }
      // The focus stays in the cell's field.
      onMouseDown={(event) => event.preventDefault()}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', scrollbarWidth: 'thin' }}
    >
      <div
        style={{
          display: 'grid',
          width: corner.width + body.width,
          gridTemplate: `${corner.height}px ${body.height}px / ${corner.width}px ${body.width}px`,
        }}
      >
        <div style={{ position: 'sticky', top: 0, insetInlineStart: 0, zIndex: 2, background }} />
        <div style={{ position: 'sticky', top: 0, zIndex: 1, background }}>{top}</div>
        <div style={{ position: 'sticky', insetInlineStart: 0, zIndex: 1, background }}>{side}</div>
        <div>{children}</div>
      </div>
    </div>
  );
}
