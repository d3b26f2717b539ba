import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useSettings } from '@/features/settings/SettingsProvider';
import { useUpdateSettings } from '@/features/settings/useUpdateSettings';

const MODE_OPTIONS = [
  { value: 'click', label: 'Click' },
  { value: 'flash', label: 'Flash' },
] as const;

export function MetronomeModeControl({ isDisabled }: { isDisabled?: boolean }): ReactNode {
  const { metronomeMode } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Metronome mode"
      options={MODE_OPTIONS}
      value={metronomeMode}
      isDisabled={isDisabled}
      onChange={(mode) => updateSettings({ metronomeMode: mode })}
    />
  );
}
