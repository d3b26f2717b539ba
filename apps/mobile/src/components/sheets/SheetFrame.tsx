import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, size, spacing } from '@/theme';

import { Text } from '../Text';
import { useBackButton } from '../useBackButton';
import { useIsHeightConstrained } from '../useIsHeightConstrained';
import type { SheetProps } from './sheetStore';
import { useSheetMotion } from './useSheetMotion';

const MAX_HEADER_FONT_SCALE = 1.4;

interface SheetFrameProps extends SheetProps {
  isOpen: boolean;
  isTopmost: boolean;
  onExited: () => void;
}

export function SheetFrame({
  title,
  caption,
  onClose,
  layout = 'padded',
  footer,
  children,
  isOpen,
  isTopmost,
  onExited,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrimStyle, panelStyle, dismissGesture } = useSheetMotion(isOpen, onClose, onExited);
  useBackButton(isTopmost, onClose);

  // The header and the footer would leave the focused input no height.
  const barStyle = useIsHeightConstrained() && styles.hidden;
  const panelInsets = {
    marginTop: insets.top + spacing.lg,
    paddingBottom: Math.max(insets.bottom + spacing.xxs, spacing.md),
  };
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.panelArea}>
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={() => onClose()}
            style={styles.scrim}
          />
        </Animated.View>
        <Animated.View
          style={[styles.panel, layout === 'fill' && styles.fill, panelInsets, panelStyle]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={[styles.header, barStyle]}>
                <Text
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </Text>
                {caption !== undefined && (
                  <Text
                    variant="metadata"
                    color="textSecondary"
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    style={styles.caption}
                  >
                    {caption}
                  </Text>
                )}
              </View>
            </View>
          </GestureDetector>
          {layout === 'fill' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={layout === 'padded' && styles.padded}
            >
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <View style={[styles.footer, barStyle]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panelArea: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxSheetWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfacePressed,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { flex: 1 },
  caption: { maxWidth: '50%', textAlign: 'right' },
  padded: { gap: spacing.sm, paddingHorizontal: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.md },
}));
