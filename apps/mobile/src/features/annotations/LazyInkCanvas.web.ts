import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { type ComponentType, lazy } from 'react';

import type { InkCanvasProps } from './InkCanvas';

export const LazyInkCanvas = lazy<ComponentType<InkCanvasProps>>(async () => {
  try {
    await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
    return await import('./InkCanvas');
  } catch {
    // Offline, CanvasKit may not be cached. Each stroke then appears when it ends.
    return { default: () => null };
  }
});
