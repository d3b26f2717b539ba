import { readName } from '../chart/songFields';
import { MAX_TITLE_LENGTH } from '../library/limits';
import type { ImportedSong } from './importResult';

export function removeDuplicateSuffix(title: string): string {
  return title.replace(/ \(\d{1,3}\)$/, '');
}

function normalizeTitle(title: string): string {
  return title.normalize('NFC').toLowerCase();
}

/** Keeps titles distinct, ignoring case, by appending " (2)", " (3)" and so on. */
export class UniqueTitles {
  private readonly usedTitles: Set<string>;
  /** Keeps thousands of equal titles from taking quadratic time. */
  private readonly lastNumberByTitle = new Map<string, number>();

  constructor(titles: string[] = []) {
    this.usedTitles = new Set(titles.map(normalizeTitle));
  }

  hasTitle(title: string): boolean {
    return this.usedTitles.has(normalizeTitle(title));
  }

  reserveTitle(title: string): string {
    let number = this.lastNumberByTitle.get(title) ?? 1;
    let uniqueTitle = title;
    while (this.hasTitle(uniqueTitle)) {
      number += 1;
      const suffix = ` (${number})`;
      uniqueTitle = (readName(title, MAX_TITLE_LENGTH - suffix.length) ?? '') + suffix;
    }
    this.lastNumberByTitle.set(title, number);
    this.usedTitles.add(normalizeTitle(uniqueTitle));
    return uniqueTitle;
  }
}

/** Creates a function that gives each song of one import, in order, its title in the library. */
export function createTitleAssigner(libraryTitles: string[] = []): (song: ImportedSong) => string {
  const priorTitles = new UniqueTitles(libraryTitles);
  const titles = new UniqueTitles(libraryTitles);
  return ({ title, archivedState }) => {
    const uniqueTitle = titles.reserveTitle(title);
    // Songs that shared a title in an exported library share it again after a restore.
    return archivedState && !priorTitles.hasTitle(title) ? title : uniqueTitle;
  };
}
