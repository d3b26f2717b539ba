import type { ReactNode } from 'react';

import { Text, type TextProps } from './Text';

export function SectionLabel(props: Pick<TextProps, 'children' | 'style'>): ReactNode {
  return <Text role="heading" variant="label" color="textTertiary" {...props} />;
}
