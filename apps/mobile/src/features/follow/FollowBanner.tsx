import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { BANNER_HEIGHT } from '@/features/play/metrics';
import {
  type ColorName,
  createStyles,
  PRESSED_OPACITY,
  radius,
  size,
  spacing,
  useColors,
} from '@/theme';

export interface FollowBannerProps {
  text: string;
  dotColor: ColorName;
  action?: { label: string; onPress: () => void };
  onPressText?: () => void;
  /** Removes the margins, for a parent that has its own padding. */
  isFlush?: boolean;
}

const DOT_SIZE = 8;
/** The largest scale at which two lines fit the banner. */
const MAX_FONT_SCALE = 1.2;

/** Its height is fixed, so that no change of state reflows the page below it. */
export function FollowBanner({
  text,
  dotColor,
  action,
  onPressText,
  isFlush = false,
}: FollowBannerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const status = (
    <>
      <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      <BannerText testID="follow-status" aria-live="polite" variant="metadata" style={styles.text}>
        {text}
      </BannerText>
    </>
  );
  return (
    <View style={[styles.banner, !isFlush && styles.margins]}>
      {onPressText ? (
        <Pressable
          role="button"
          onPress={onPressText}
          style={({ pressed }) => [styles.status, pressed && styles.pressed]}
        >
          {status}
        </Pressable>
      ) : (
        <View style={styles.status}>{status}</View>
      )}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <BannerText variant="control">{action.label}</BannerText>
        </Pressable>
      )}
    </View>
  );
}

function BannerText(props: TextProps): ReactNode {
  return <Text numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

const useStyles = createStyles((colors) => ({
  banner: {
    height: size.touchTarget,
    flexDirection: 'row',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  margins: { marginTop: BANNER_HEIGHT - size.touchTarget, marginHorizontal: spacing.xs },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  text: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
}));
