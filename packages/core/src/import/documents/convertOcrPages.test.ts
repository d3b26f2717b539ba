import { expect, it } from 'vitest';

import { convertOcrPagesToChart } from './convertOcrPages';
import { createItem, createPage, listBodyLines, measureWidth, typesetLines } from './test/pages';

function createWords(text: string) {
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) =>
    createItem(word, 100 + measureWidth(text.slice(0, index)), 134),
  );
}

it('repairs misread chords and keeps their positions', () => {
  const page = createPage(typesetLines(['[Cc]Row the boat a[DIF#]shore to[Fim]night']));
  expect(listBodyLines(convertOcrPagesToChart([page]))).toEqual([
    '[C]Row the boat a[D/F#]shore to[F#m]night',
  ]);
});

it.each(['At the Film we met', 'FADE'])('does not turn %j into chords', (text) => {
  expect(convertOcrPagesToChart([createPage(createWords(text))]).text).toBe(text);
});

it('reads a bar line in a lyric as the word I', () => {
  const page = createPage(createWords("When | sing l'm home"));
  expect(convertOcrPagesToChart([page]).text).toBe("When I sing I'm home");
});

it('keeps words apart whose boxes overlap', () => {
  const words = createWords('Row the boat').map((word) => ({ ...word, width: word.width + 8 }));
  expect(convertOcrPagesToChart([createPage(words)]).text).toBe('Row the boat');
});
