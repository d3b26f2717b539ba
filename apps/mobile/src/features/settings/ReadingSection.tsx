import { capitalize } from 'es-toolkit';
import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Guitar from 'lucide-react-native/icons/guitar';
import Hand from 'lucide-react-native/icons/hand';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDialogs } from '@/components/sheets/DialogProvider';
import { Toggle } from '@/components/Toggle';
import { INSTRUMENT_OPTIONS } from '@/features/song/instrumentOptions';

import { ControlRow } from './ControlRow';
import { formatFontScale } from './formatFontScale';
import { useSettings } from './SettingsProvider';
import { useUpdateSettings } from './useUpdateSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ReadingSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { showMenu } = useDialogs();

  function chooseInstrument(): void {
    void showMenu({
      title: 'Default instrument',
      items: INSTRUMENT_OPTIONS.map(({ value, label }) => ({
        label,
        isSelected: value === settings.defaultInstrument,
        onPress: () => updateSettings({ defaultInstrument: value }),
      })),
    });
  }

  return (
    <ListSection label="Reading">
      <ControlRow icon={SunMoon} label="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </ControlRow>
      <ListRow
        icon={ALargeSmall}
        label="Font size"
        value={formatFontScale(settings.fontScale)}
        onPress={() => router.navigate('/settings/font-size')}
      />
      <ListRow
        icon={Guitar}
        label="Default instrument"
        value={capitalize(settings.defaultInstrument)}
        onPress={chooseInstrument}
      />
      <SettingToggleRow icon={Hand} label="Left-handed diagrams" name="leftHanded" />
      <SettingToggleRow icon={MicVocal} label="Lyrics only by default" name="lyricsOnly" />
    </ListSection>
  );
}

interface SettingToggleRowProps extends Pick<ListRowProps, 'icon' | 'label'> {
  name: 'leftHanded' | 'lyricsOnly';
}

function SettingToggleRow({ icon, label, name }: SettingToggleRowProps): ReactNode {
  const value = useSettings()[name];
  const updateSettings = useUpdateSettings();
  return (
    <ListRow
      icon={icon}
      label={label}
      accessory={
        <Toggle label={label} value={value} onChange={(isOn) => updateSettings({ [name]: isOn })} />
      }
    />
  );
}
