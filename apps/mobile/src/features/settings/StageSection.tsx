import { router } from 'expo-router';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { MetronomeModeControl } from '@/features/play/metronome/MetronomeModeControl';
import { ScrollSpeedSlider } from '@/features/play/scroll/ScrollSpeedSlider';

import { ControlRow } from './ControlRow';
import { useSettings } from './SettingsProvider';
import { useUpdateSettings } from './useUpdateSettings';

export function StageSection(): ReactNode {
  const { scrollSecondsPerScreen } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSpeedSheetOpen, setIsSpeedSheetOpen] = useState(false);
  return (
    <>
      <ListSection label="On stage">
        <ListRow
          icon={ChevronsDown}
          label="Auto-scroll"
          value={`${scrollSecondsPerScreen} s a screen`}
          onPress={() => setIsSpeedSheetOpen(true)}
        />
        <ControlRow icon={Timer} label="Metronome">
          <MetronomeModeControl />
        </ControlRow>
        <ListRow
          icon={Keyboard}
          label="Test your pedal"
          onPress={() => router.navigate('/settings/pedal')}
        />
      </ListSection>
      {isSpeedSheetOpen && (
        <Sheet title="Auto-scroll" onClose={() => setIsSpeedSheetOpen(false)}>
          <Text color="textSecondary">
            The time that one screen takes to scroll by. A song keeps its own speed once you set one
            in Play Mode.
          </Text>
          <ScrollSpeedSlider
            secondsPerScreen={scrollSecondsPerScreen}
            onCommit={(seconds) => updateSettings({ scrollSecondsPerScreen: seconds })}
          />
        </Sheet>
      )}
    </>
  );
}
