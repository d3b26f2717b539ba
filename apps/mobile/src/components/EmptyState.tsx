import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { Logo } from './Logo';
import { Text } from './Text';

interface EmptyStateProps {
  /** Defaults to the app's logo. */
  icon?: LucideIcon;
  title: string;
  message: string;
  /** Buttons that lead on from this state. */
  children?: ReactNode;
}

/** On a phone in landscape, the illustration would push the buttons off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 500;

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasIllustration && <Illustration icon={icon} />}
      <Text role="heading" variant="subtitle" style={styles.centered}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

function Illustration({ icon }: Pick<EmptyStateProps, 'icon'>): ReactNode {
  const styles = useStyles();
  if (!icon) return <Logo size={88} />;
  return (
    <View style={styles.iconFrame}>
      <Icon icon={icon} size={28} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconFrame: {
    padding: spacing.md,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
  centered: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, paddingTop: spacing.sm },
}));
