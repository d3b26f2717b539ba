import { splitChord } from '../../chords/chord';
import { isWordLikeChord } from '../../chords/tokens';

/** Tesseract's systematic misreadings in chord symbols, in the order in which they are undone. */
const SUBSTITUTIONS: [RegExp, string][] = [
  // Specks and parts of an adjacent bar line.
  [/^[‘’'"“”_.,:;~\\|]+|^[lIJ[](?=[A-Gc])|[‘’'"“”_.,:;~\\|]+$/g, ''],
  // C differs from its lowercase only by size, so it is read as either or both.
  [/(^\(?|\/)(?:[Cc€¢©]{2}|[c€¢©])/g, '$1C'],
  [/^6(?=[m#/]|sus)/, 'G'],
  [/^8(?=[mb/]|sus)/, 'B'],
  [/^[O0](?=[m/]|sus)/, 'D'],
  [/£|^K(?=[mb7/]|sus)/g, 'E'],
  [/(?<=[A-G#bmj])1?[il](?=[13])/, '1'],
  // A digit is sometimes read twice, a 7 also as a slash.
  [/([2-9])\1|(?<=^[A-G][#b]?)\/(7)/, '$1$2'],
  [/([A-G])[Htf¥i]{1,2}#|([A-G])#[Htf¥#]{1,2}/g, '$1$2#'],
  [/(?<=[A-G#bm\ds])(?:[Iil1!|]\/|\/[Iil1!|]|[Iil!|])(?=[A-G])/g, '/'],
  [/([ACDFG])(?:[HR¥]|[ift][fitl]|[ift](?![sm]\p{Ll}|s$))/gu, '$1#'],
  [/(?<=^[A-G][#b]?)(?:rn|nn)/, 'm'],
  [/ma[i|]?j[i|]?|mai(?=\d)/, 'maj'],
  [/(?<=[A-G#bmj])(?:[T?]7|7[T?]|[T?])(?=$|\/|sus)/, '7'],
  [/(?<=sus)[dA]$/, '4'],
  [/ada(?=\d)/, 'add'],
  [/(?<=add|maj)[gQ]/, '9'],
];
const ROOT_BOUNDARY = /(?<=[^/(])(?<!add)(?=[A-G])/;

/**
 * Returns the chords that OCR has probably read as `text`: several if it missed the spaces between
 * them, and none if `text` cannot be a chord.
 */
export function repairChord(text: string): string[] {
  const repairedText = SUBSTITUTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  // The punctuation of a lyric such as `La, la` must stay.
  if (splitChord(repairedText) && isWordLikeChord(repairedText)) return [text];
  const readings = [[repairedText], [text], repairedText.split(ROOT_BOUNDARY)];
  return readings.find((symbols) => symbols.every((symbol) => splitChord(symbol))) ?? [];
}
