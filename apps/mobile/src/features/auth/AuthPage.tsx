import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface AuthPageProps {
  title: string;
  message: string;
  /** The first page of a flow shows the logo; later pages show Back. */
  isFirstPage?: boolean;
  footnote?: string;
  children: ReactNode;
}

export function AuthPage({
  title,
  message,
  isFirstPage = false,
  footnote,
  children,
}: AuthPageProps): ReactNode {
  return (
    <Screen>
      {!isFirstPage && <BackHeader />}
      <ScreenScrollView contentStyle={styles.content}>
        {isFirstPage && (
          <View style={styles.logo}>
            <Logo size={72} />
          </View>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="lead" color="textSecondary" style={styles.message}>
          {message}
        </Text>
        {children}
        <View style={styles.footer}>
          <Text variant="metadata" color="textSecondary" style={styles.footnote}>
            {footnote}
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 440, gap: spacing.sm, paddingHorizontal: spacing.lg },
  logo: { flexGrow: 2, justifyContent: 'flex-end', paddingTop: spacing.lg },
  message: { paddingBottom: spacing.lg },
  footer: { flexGrow: 5, justifyContent: 'flex-end', paddingTop: spacing.lg },
  footnote: { textAlign: 'center' },
});
