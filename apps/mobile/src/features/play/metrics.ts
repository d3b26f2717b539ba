import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

// The bars have fixed heights, so that neither the controls nor a long title reflow the page.
export const HEADER_HEIGHT = 68;
export const FOOTER_HEIGHT = 44;
export const BANNER_HEIGHT = 48;
/** The largest system font scale that those heights hold. */
export const MAX_BAR_FONT_SCALE = 1.3;

const MIN_FONT_SIZE = 22;
const MAX_SYSTEM_FONT_SCALE = 1.5;

/** Returns the smallest lyric size of Play Mode. Fitting a song to its pages can only increase it. */
export function usePlayFontSize(fontScale: number): number {
  const systemFontScale = clamp(useWindowDimensions().fontScale, 1, MAX_SYSTEM_FONT_SCALE);
  return MIN_FONT_SIZE * fontScale * systemFontScale;
}

/** In points. A touch that moves less is a tap; one that moves more is a swipe or a scroll. */
export const DRAG_THRESHOLD = 16;
