/** partysocket constructs a MessageEvent for each message, and React Native has no such global. */
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, options: { data?: unknown } = {}) {
    super(type);
    this.data = options.data;
  }
}

if (!('MessageEvent' in globalThis))
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });

export {};
