import {
  formatKey,
  getKeyInterval,
  isMinorKey,
  type Key,
  listKeys,
  type Notation,
} from '@standlight/core';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { type GridOption, OptionGrid } from '@/components/chart/OptionGrid';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/sheets/Sheet';

interface SongKeySheetProps {
  selectedKey: Key | null;
  inferredKey: Key | null;
  notation: Notation;
  /** Called with null to infer the key, and with `selectedKey` if the user cancels. */
  onResult: (key: Key | null) => void;
}

export function SongKeySheet({
  selectedKey,
  inferredKey,
  notation,
  onResult,
}: SongKeySheetProps): ReactNode {
  const buildOptions = (isMinor: boolean): GridOption[] =>
    listKeys(isMinor).map((key) => {
      const label = formatKey(key, notation);
      const isSelected =
        selectedKey !== null &&
        isMinorKey(selectedKey) === isMinor &&
        getKeyInterval(selectedKey, key) === 0;
      return { label, accessibilityLabel: label, isSelected, onSelect: () => onResult(key) };
    });

  return (
    <Sheet
      title="Key"
      caption={inferredKey ? `The chords suggest ${formatKey(inferredKey, notation)}` : undefined}
      footer={<Button label="Detect from the chords" onPress={() => onResult(null)} />}
      onClose={() => onResult(selectedKey)}
    >
      <SectionLabel>Major</SectionLabel>
      <OptionGrid label="Major keys" options={buildOptions(false)} />
      <SectionLabel>Minor</SectionLabel>
      <OptionGrid label="Minor keys" options={buildOptions(true)} />
    </Sheet>
  );
}
