export type SocketConstructor = new (url: string) => Pick<WebSocket, 'send' | 'close'>;

export interface Network {
  WebSocket: SocketConstructor;
  /** Calls `listener` when the device loses, regains or switches its connection. */
  subscribeToChanges: (listener: () => void) => () => void;
}
