import { useCallback, useMemo, useState } from 'react';

/** The vertical span of a page that is about in view, in points. */
export interface RenderRange {
  top: number;
  bottom: number;
}

/** The scroll distance that moves the range, and so causes a render. */
export const RENDER_RANGE_STEP = 400;
/** Keeps rows mounted beyond the viewport, so that a fling shows no gap. */
const OVERSCAN = 1600;

/** Limits a continuous chart to the rows near the viewport. */
export function useRenderRange(
  viewportHeight: number,
  initialScrollY = 0,
): { range: RenderRange; setScrollY: (scrollY: number) => void } {
  const [top, setTop] = useState(initialScrollY);
  const range = useMemo(() => ({ top, bottom: top + viewportHeight }), [top, viewportHeight]);
  const setScrollY = useCallback(
    (scrollY: number) => setTop(Math.round(scrollY / RENDER_RANGE_STEP) * RENDER_RANGE_STEP),
    [],
  );
  return { range, setScrollY };
}

export function isInRange(
  { y, height }: { y: number; height: number },
  range: RenderRange | undefined,
  overscan = OVERSCAN,
): boolean {
  return !range || (y < range.bottom + overscan && y + height > range.top - overscan);
}
