import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SessionBar } from '@/features/follow/SessionBar';
import { createStyles, PRESSED_OPACITY, spacing } from '@/theme';

import type { TabItem } from './tabItems';

export function TabBar({ items }: { items: TabItem[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <SessionBar style={styles.sessionBar} />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items.map(({ label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'accent' : 'textTertiary';
          return (
            <Pressable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={onPress}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Icon icon={icon} color={color} size={24} />
              <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  sessionBar: { padding: spacing.xs, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
}));
