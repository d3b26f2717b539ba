import { Platform } from 'react-native';

/** Lets a browser's keyboard reach a scroll view without controls. A phone's keys are the pedal's. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
