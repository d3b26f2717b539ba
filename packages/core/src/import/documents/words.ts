import { sum } from 'es-toolkit';

import { estimateGlyphWidths, listGlyphWidths } from './glyphWidths';
import type { PositionedWord } from './types';

/** Text on one baseline. Distances in this directory are in em, multiples of `fontSize`. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  isHeading: boolean;
}

/** Text without whitespace. */
export interface Word extends TextBox {
  /** The distance of each UTF-16 code unit from `left`. */
  offsets: number[];
}

const LIGATURE_OR_SUPERSCRIPT = /[\ufb00-\ufb06¹²³\u2070-\u207e]/g;
const PRIVATE_USE_CHARACTER = /[\ue000-\uf8ff]/g;
/** A ligature without a Unicode mapping is extracted as U+0000. Before these letters it is `fl`. */
const UNMAPPED_FL = /\0(?=[aouy]|e(?:sh|e|w|ct|x|d(?<!\p{L}...))|i(?:ght|ct|ck|ng|es))/gu;
const UNMAPPED_FI = /\0(?=\p{Ll})/gu;

/** Splits `item` at whitespace, and divides its width among its characters by their glyph widths. */
export function splitWords(item: PositionedWord): Word[] {
  if (item.height <= 0) return [];
  const text = normalizeText(item.text);
  const glyphWidths = item.isMonospace
    ? listGlyphWidths(text, 'monospace')
    : estimateGlyphWidths(text, item.width / item.height);
  const scale = item.width / sum(glyphWidths);
  let x = item.x;
  const edges = [x, ...glyphWidths.map((width) => (x += width * scale))];

  return [...text.matchAll(/\S+/g)].map(({ 0: wordText, index }) => {
    const left = edges[index] ?? 0;
    return {
      text: wordText,
      left,
      right: edges[index + wordText.length] ?? left,
      baseline: item.y + item.height,
      fontSize: item.height,
      isHeading: item.isHeading ?? false,
      offsets: edges.slice(index, index + wordText.length).map((edge) => edge - left),
    };
  });
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LIGATURE_OR_SUPERSCRIPT, (character) => character.normalize('NFKC'))
    .replace(PRIVATE_USE_CHARACTER, ' ');
}

export function joinWords(first: Word, second: Word): Word {
  const shift = second.left - first.left;
  return {
    ...first,
    text: first.text + second.text,
    right: second.right,
    offsets: [...first.offsets, ...second.offsets.map((offset) => offset + shift)],
  };
}

/** Replaces each unmapped ligature by its two letters, and removes other unmapped glyphs. */
export function restoreLigatures(word: Word): Word {
  if (!word.text.includes('\0')) return word;
  const letters = word.text.replace(UNMAPPED_FL, 'ﬂ').replace(UNMAPPED_FI, 'ﬁ').split('');
  const expansions = letters.map((letter) => (letter === '\0' ? '' : normalizeText(letter)));
  return {
    ...word,
    text: expansions.join(''),
    offsets: word.offsets.flatMap((offset, index) =>
      Array.from(expansions[index] ?? '', () => offset),
    ),
  };
}

export function shiftWord(word: Word, distance: number): Word {
  return { ...word, left: word.left + distance, right: word.right + distance };
}
