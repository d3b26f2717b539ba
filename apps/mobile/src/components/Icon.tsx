import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import { type ColorName, size as sizes, useColors } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph. The control or row around it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = sizes.icon,
}: IconProps): ReactNode {
  return <Glyph color={useColors()[color]} size={size} strokeWidth={1.75} aria-hidden />;
});
