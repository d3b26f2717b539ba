import { expect, test } from 'vitest';

import { sanitizeFileName } from './fileName';

test.each([
  ['Blå sjö och gröna ängar.pdf', 'Blå sjö och gröna ängar.pdf'],
  ['Cafe\u0301.cho', 'Café.cho'],
  ['Waltz in F#.docx', 'Waltz in F#.docx'],
  ['../../Either/Or: "Live"?.pdf', 'Either Or Live.pdf'],
  ['Two\nlines\u0000\u202e.pdf', 'Two lines.pdf'],
  ['???.pdf', 'Untitled.pdf'],
  ['Con.cho', 'Con_.cho'],
  [`${'🎸'.repeat(200)}.pdf`, `${'🎸'.repeat(60)}.pdf`],
])('sanitizes %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});
