import { CAPO_RANGE, formatKey, getKeyInterval, transposeKey } from '@standlight/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KeyGrid } from '@/components/chart/KeyGrid';
import { OptionGrid } from '@/components/chart/OptionGrid';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { ToggleRow } from '@/components/ToggleRow';

import { INSTRUMENT_OPTIONS } from './instrumentOptions';
import { SongDiagramStrip } from './SongDiagramStrip';
import type { SongReader } from './useSongReader';

interface ViewOptionsSheetProps {
  reader: SongReader;
  onClose: () => void;
}

export function ViewOptionsSheet({ reader, onClose }: ViewOptionsSheetProps): ReactNode {
  const { preference, entry, updatePreference } = reader;
  const caption = entry?.keyOverride ? 'The setlist sets the key' : 'Only you see these';
  return (
    <Sheet title="Your view" caption={caption} onClose={onClose}>
      <KeyAndCapoOptions reader={reader} />
      <SectionLabel>Instrument</SectionLabel>
      <SegmentedControl
        label="Instrument"
        options={INSTRUMENT_OPTIONS}
        value={preference.instrument}
        onChange={(instrument) => updatePreference({ instrument })}
      />
      <SongDiagramStrip reading={reader} />
      <View>
        <ToggleRow
          label="Lyrics only"
          value={preference.lyricsOnly}
          onChange={(lyricsOnly) => updatePreference({ lyricsOnly })}
        />
        <ToggleRow
          label="Nashville numbers"
          value={preference.nashville}
          isDisabled={preference.lyricsOnly}
          onChange={(nashville) => updatePreference({ nashville })}
        />
      </View>
    </Sheet>
  );
}

function KeyAndCapoOptions({ reader }: { reader: SongReader }): ReactNode {
  const { song, entry, display, canChangeKey, setKey, setCapo } = reader;
  const { originalKey, soundingKey } = display;
  if (!originalKey || !soundingKey) return null;

  const offset = getKeyInterval(originalKey, soundingKey);
  const capoOptions = range(CAPO_RANGE.min, CAPO_RANGE.max + 1).map((fret) => {
    const shapeKey = formatKey(transposeKey(originalKey, offset - fret), song.notation);
    return {
      label: String(fret),
      caption: shapeKey,
      accessibilityLabel: `${fret === 0 ? 'No capo' : `Capo ${fret}`}, play in ${shapeKey}`,
      isSelected: fret === display.capo,
      onSelect: () => setCapo(fret),
    };
  });
  return (
    <>
      <SectionLabel>Key</SectionLabel>
      {canChangeKey ? (
        <KeyGrid
          originalKey={originalKey}
          selectedKey={soundingKey}
          notation={song.notation}
          onSelect={setKey}
        />
      ) : (
        <Text variant="music" color="accent">
          {formatKey(soundingKey, song.notation)}
        </Text>
      )}
      {entry?.keyOverride ? (
        <Text variant="metadata" color="textSecondary">
          {canChangeKey
            ? `A key you pick here changes it in ${entry.setlistName}.`
            : `Only the band leader can change the key in ${entry.setlistName}.`}
        </Text>
      ) : null}
      <SectionLabel>Capo, and the shapes you play</SectionLabel>
      <OptionGrid label="Capo" options={capoOptions} />
    </>
  );
}
