import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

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

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {icon ? (
        <View style={styles.iconFrame}>
          <Icon icon={icon} size={28} />
        </View>
      ) : (
        <Logo size={88} />
      )}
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
