import { EventEmitter } from 'node:events';

const emitter = new EventEmitter();

/** Stands in for the native half of expo-key-event. */
export const keyEventModule = {
  emitter,
  isListening: false,
  startListening() {
    keyEventModule.isListening = true;
  },
  stopListening() {
    keyEventModule.isListening = false;
  },
  addListener(eventName: string, listener: (event: unknown) => void) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
};
