import { lazy } from 'react';

/** Skia initializes on import, which starting the app and reading a song do not need. */
export const LazyInkCanvas = lazy(() => import('./InkCanvas'));
