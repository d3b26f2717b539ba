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

it('repairs chords between bar lines', () => {
  const page = createPage(createWords('| DsusEm|Cc |'));
  expect(convertOcrPagesToChart([page]).text).toBe('| Dsus Em | C |');
});

it('drops a stroke of the page edge between a chord and its lyric', () => {
  const page = createPage(createItem('|', 20, 127), typesetLines(['Row the [G]boat']));
  expect(listBodyLines(convertOcrPagesToChart([page]))).toEqual(['Row the [G]boat']);
});

it('joins a slash chord that is reported as several words', () => {
  const chord = ['D', '/', 'F#'].map((text, index) =>
    createItem(text, 100 + measureWidth('D/'.slice(0, index)), 120),
  );
  const page = createPage(chord, createWords('Row the boat'));
  expect(listBodyLines(convertOcrPagesToChart([page]))).toEqual(['[D/F#]Row the boat']);
});
