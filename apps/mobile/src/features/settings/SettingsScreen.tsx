import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { TitleHeader } from '@/components/TitleHeader';
import { SyncStatusSection } from '@/features/sync/SyncStatusSection';

import { DataSection } from './DataSection';
import { ReadingSection } from './ReadingSection';
import { StageSection } from './StageSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <TitleHeader title="Settings" hasFormWidth />
      <ScreenScrollView>
        <SyncStatusSection />
        <ReadingSection />
        <StageSection />
        <DataSection />
        <Text variant="metadata" color="textTertiary" style={styles.version}>
          Standlight {Constants.expoConfig?.version}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
