import {
  formatKey,
  getKeyInterval,
  isMinorKey,
  type Key,
  listKeys,
  type Notation,
} from '@standlight/core';
import type { ReactNode } from 'react';

import { OptionGrid } from './OptionGrid';

interface KeyGridProps {
  /** Decides between major and minor keys, and is marked as written. */
  originalKey: Key;
  selectedKey: Key | null;
  notation: Notation;
  onSelect: (key: Key) => void;
}

export function KeyGrid({ originalKey, selectedKey, notation, onSelect }: KeyGridProps): ReactNode {
  const options = listKeys(isMinorKey(originalKey)).map((conventionalKey) => {
    const isOriginal = getKeyInterval(originalKey, conventionalKey) === 0;
    // An untransposed song is not respelled, so Gb stays Gb.
    const key = isOriginal ? originalKey : conventionalKey;
    const label = formatKey(key, notation);
    return {
      label,
      caption: isOriginal ? 'written' : undefined,
      accessibilityLabel: isOriginal ? `${label}, written key` : label,
      isSelected: selectedKey !== null && getKeyInterval(selectedKey, key) === 0,
      onSelect: () => onSelect(key),
    };
  });
  return <OptionGrid label="Key" options={options} />;
}
