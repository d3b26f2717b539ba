import type { ViewStyle } from 'react-native';

import { size } from '@/theme';

export const PAGE_COLUMN = {
  width: '100%',
  maxWidth: size.maxFormWidth,
  alignSelf: 'center',
} satisfies ViewStyle;
