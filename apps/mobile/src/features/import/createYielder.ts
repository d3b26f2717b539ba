import { delay } from 'es-toolkit';

/** A timer can take a whole frame to fire, so yielding more often would slow the work down. */
const TIME_SLICE_MS = 40;

/** Returns a function that lets touches and rendering run once a time slice is used up. */
export function createYielder(onYield?: () => void): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    onYield?.();
    await delay(0);
    sliceStartTime = performance.now();
  };
}
