import { useWindowDimensions } from 'react-native';

const PHONE_FONT_SIZE = 18;
const TABLET_FONT_SIZE = 20;
const TABLET_MIN_SIDE = 600;
/** The app's own font scale applies on top, so the system's is limited. */
const MAX_SYSTEM_FONT_SCALE = 1.5;

/** Returns the lyric size of a scrolling chart. Layout needs it final, with the system's scale. */
export function useChartFontSize(fontScale: number): number {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const baseSize = Math.min(width, height) >= TABLET_MIN_SIDE ? TABLET_FONT_SIZE : PHONE_FONT_SIZE;
  return baseSize * fontScale * Math.min(systemFontScale, MAX_SYSTEM_FONT_SCALE);
}
