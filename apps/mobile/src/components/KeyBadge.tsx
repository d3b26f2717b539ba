import Music from 'lucide-react-native/icons/music';
import { memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface KeyBadgeProps {
  /** The formatted key, or `null` for a song that has none. */
  keyName: string | null;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const KeyBadge = memo(function KeyBadge({
  keyName,
  isHighlighted = false,
  style,
}: KeyBadgeProps): ReactNode {
  const styles = useStyles();
  const color = isHighlighted ? 'accent' : 'textPrimary';
  const labelProps = keyName !== null && ({ role: 'img', 'aria-label': `key ${keyName}` } as const);
  return (
    <View {...labelProps} style={[styles.badge, isHighlighted && styles.highlighted, style]}>
      {keyName === null ? (
        <Icon icon={Music} color="textTertiary" size={18} />
      ) : (
        <Text variant="music" color={color} maxFontSizeMultiplier={1.3}>
          {keyName}
        </Text>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  highlighted: { backgroundColor: colors.accentSoft },
}));
