import { ImportError } from '../importError';
import type { FileContext, ImportResult } from '../importResult';
import { parseJson, PARTIAL_FILE_MESSAGE } from '../parseJson';
import { listBandHelperTasks } from './bandHelper';
import { listSetlistFmTasks } from './setlistFm';
import { listSongbookProTasks, removeVersionLine } from './songbookPro';

export function isJson(text: string): boolean {
  return /^\s{0,99}(?:\[\s{0,99})?\{\s{0,99}"[^"\n]{0,99}"\s{0,9}:/.test(removeVersionLine(text));
}

export function importJson(fileName: string, text: string, context: FileContext): ImportResult {
  const { value, isPartial } = parseJson(removeVersionLine(text));
  const tasks = [
    ...listBandHelperTasks(value),
    ...listSetlistFmTasks(value),
    ...listSongbookProTasks(value, [], context),
  ];
  if (tasks.length === 0) {
    throw new ImportError(
      isPartial
        ? 'This JSON file is damaged or cut short. Export it again.'
        : 'This JSON file has no songs or setlists from BandHelper or setlist.fm.',
    );
  }
  return {
    tasks,
    failures: isPartial ? [{ sourceName: fileName, message: PARTIAL_FILE_MESSAGE }] : [],
  };
}
