import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Button } from './Button';

/** In a browser, hands the route `path` to the installed app. Renders nothing in the app. */
export function OpenInAppButton({ path }: { path: `/${string}` }): ReactNode {
  if (Platform.OS !== 'web') return null;
  return <Button label="Open in the app" onPress={() => Linking.openURL(`standlight://${path}`)} />;
}
