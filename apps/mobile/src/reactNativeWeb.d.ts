declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  /** Creates a DOM element that accepts React Native styles. */
  export function unstable_createElement(tagName: string, props: object): ReactElement<object>;
}
