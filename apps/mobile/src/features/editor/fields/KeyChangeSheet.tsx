import { type Chart, getSourceCapo, listChords } from '@standlight/core';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheets/Sheet';

export type KeyChangeChoice = 'transpose' | 'relabel';

interface KeyChangeSheetProps {
  keyName: string;
  chart: Chart;
  transposedChart: Chart;
  /** Called with null if the user cancels. */
  onResult: (choice: KeyChangeChoice | null) => void;
}

const EXAMPLE_CHORD_COUNT = 3;

function formatExampleChords(chart: Chart): string {
  return listChords(chart.lines).slice(0, EXAMPLE_CHORD_COUNT).join(' ');
}

export function KeyChangeSheet({
  keyName,
  chart,
  transposedChart,
  onResult,
}: KeyChangeSheetProps): ReactNode {
  const capo = getSourceCapo(chart);
  const chords = formatExampleChords(chart);
  return (
    <Sheet
      title={`Change the key to ${keyName}`}
      caption={capo > 0 ? `With capo ${capo}` : undefined}
      layout="rows"
      onClose={() => onResult(null)}
    >
      <ListRow
        icon={ArrowUpDown}
        label="Transpose the chords"
        description={`${chords} becomes ${formatExampleChords(transposedChart)}`}
        onPress={() => onResult('transpose')}
      />
      <ListRow
        icon={Tag}
        label="Only correct the label"
        description={`${chords} stays as written`}
        onPress={() => onResult('relabel')}
      />
    </Sheet>
  );
}
