import { useCallback, useDeferredValue, useMemo, useState } from 'react';

/** A vertical span of a page, in points. */
export interface RenderRange {
  top: number;
  bottom: number;
}

/** The scroll distance that moves the range, and so causes a render. */
export const RENDER_RANGE_STEP = 400;
/** Keeps rows mounted beyond the viewport, so that a fling shows no gap. */
const OVERSCAN = 1600;

/** Limits a continuous chart to the rows near the viewport. The first paint has no overscan. */
export function useRenderRange(
  viewportHeight: number,
  initialScrollY = 0,
): { range: RenderRange; setScrollY: (scrollY: number) => void } {
  const [anchorY, setAnchorY] = useState(initialScrollY);
  const overscan = useDeferredValue<number>(OVERSCAN, 0);
  const range = useMemo(
    () => ({ top: anchorY - overscan, bottom: anchorY + viewportHeight + overscan }),
    [anchorY, overscan, viewportHeight],
  );
  const setScrollY = useCallback(
    (scrollY: number) => setAnchorY(Math.round(scrollY / RENDER_RANGE_STEP) * RENDER_RANGE_STEP),
    [],
  );
  return { range, setScrollY };
}

export function isInRange(box: { y: number; height: number }, range?: RenderRange): boolean {
  return !range || (box.y < range.bottom && box.y + box.height > range.top);
}
