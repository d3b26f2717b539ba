import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { keyEventModule } from './keyEventModule';

/** HID usages on iOS, and `KeyEvent` codes on Android. */
const NATIVE_CODE_BY_KEY = {
  ArrowRight: { ios: '79', android: '22' },
  ArrowLeft: { ios: '80', android: '21' },
  ArrowDown: { ios: '81', android: '20' },
  ArrowUp: { ios: '82', android: '19' },
  PageUp: { ios: '75', android: '92' },
  PageDown: { ios: '78', android: '93' },
  Space: { ios: '44', android: '62' },
  Enter: { ios: '40', android: '66' },
};

/** Sends a key press as the platform's native module does. */
export function pressKey(key: keyof typeof NATIVE_CODE_BY_KEY, { repeat = false } = {}) {
  return act(async () => {
    if (!keyEventModule.isListening) return;
    keyEventModule.emitter.emit('onKeyPress', {
      key: Platform.select(NATIVE_CODE_BY_KEY[key]),
      repeat,
    });
  });
}
