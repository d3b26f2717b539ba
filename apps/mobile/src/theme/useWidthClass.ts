import { useWindowDimensions } from 'react-native';

/** `medium` replaces the tab bar with a sidebar; `expanded` also shows list and detail together. */
export type WidthClass = 'compact' | 'medium' | 'expanded';

const MEDIUM_MIN_WIDTH = 700;
const EXPANDED_MIN_WIDTH = 1024;

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions();
  if (width >= EXPANDED_MIN_WIDTH) return 'expanded';
  return width >= MEDIUM_MIN_WIDTH ? 'medium' : 'compact';
}
