import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/Text';

import { MAX_BAR_FONT_SCALE } from './metrics';

/** One line of text that fits the fixed height of the header or the footer. */
export function BarText(props: TextProps): ReactNode {
  return <Text numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...props} />;
}
