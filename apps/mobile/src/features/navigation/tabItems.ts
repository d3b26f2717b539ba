import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListMusic from 'lucide-react-native/icons/list-music';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';

export const TABS = [
  { routeName: '(library)', label: 'Library', icon: LibraryBig },
  { routeName: 'setlists', label: 'Setlists', icon: ListMusic },
  { routeName: 'band', label: 'Band', icon: Users },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

export interface TabItem {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

export function buildTabItems({ state, emitter, navigateToTab }: BottomTabBarProps): TabItem[] {
  return state.routes.flatMap((route, index) => {
    const tab = TABS.find(({ routeName }) => routeName === route.name);
    if (!tab) return [];
    const isSelected = index === state.index;
    const onPress = (): void => {
      // The selected tab's stack answers this event by returning to its first screen.
      emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigateToTab(route.key);
    };
    return { label: tab.label, icon: tab.icon, isSelected, onPress };
  });
}
