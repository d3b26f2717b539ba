import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { SessionBar } from '@/features/follow/SessionBar';
import { SidebarFolders } from '@/features/library/folders/SidebarFolders';
import { createStyles, fontFamily, radius, size, spacing } from '@/theme';

import type { TabItem } from './tabItems';

export function Sidebar({ items }: { items: TabItem[] }): ReactNode {
  const styles = useStyles();
  const { top, left, bottom } = useSafeAreaInsets();
  const libraryTab = items.find(({ label }) => label === 'Library');
  const frame = {
    width: size.sidebarWidth + left,
    paddingTop: top,
    paddingLeft: left,
    paddingBottom: bottom,
  };
  return (
    <View style={[styles.sidebar, frame]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={30} />
          <Text variant="heading" maxFontSizeMultiplier={1.4}>
            Standlight
          </Text>
        </View>
        <View role="tablist" style={styles.tabs}>
          {items.map(({ label, icon, isSelected, onPress }) => {
            const color = isSelected ? 'accent' : 'textSecondary';
            return (
              <Pressable
                key={label}
                role="tab"
                aria-selected={isSelected}
                onPress={onPress}
                style={({ pressed }) => [
                  styles.tab,
                  isSelected && styles.selected,
                  pressed && styles.pressed,
                ]}
              >
                <Icon icon={icon} color={color} size={20} />
                <Text color={color} style={styles.label}>
                  {label}
                </Text>
              </Pressable>
            );
          })}
        </View>
        <SessionBar />
        {libraryTab && <SidebarFolders libraryTab={libraryTab} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { backgroundColor: colors.surface },
  content: { gap: spacing.sm, padding: spacing.sm },
  brand: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  tabs: { gap: 2 },
  tab: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.surfacePressed },
  label: { fontFamily: fontFamily.medium },
}));
