import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_WINDOW_HEIGHT = 500;

/** True while the keyboard leaves space for little more than an input, as on a landscape phone. */
export function useIsHeightConstrained(): boolean {
  const { height } = useWindowDimensions();
  return useKeyboardState((state) => state.isVisible) && height < MIN_WINDOW_HEIGHT;
}
