// `[^a-z ]` rules out most characters before the Unicode class, which halves the time.
const COMBINING_MARKS_AND_APOSTROPHES = /[^a-z ](?<=[\p{M}'‘’`´ʼ])/gu;
const SEPARATORS = /[^a-z ](?<![\p{L}\p{N}])/gu;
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
    .replace(/ {2,}/g, ' ')
    .trim();
}
