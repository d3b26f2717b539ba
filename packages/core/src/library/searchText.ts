const COMBINING_MARKS_AND_APOSTROPHES = /[\p{M}'‘’`´ʼ]/gu;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;
const UNDECOMPOSABLE_LETTERS = /[ßæœøłđðþı]/g;
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Reduces `text` to lowercase words without accents or punctuation, separated by one space. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(UNDECOMPOSABLE_LETTERS, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}
