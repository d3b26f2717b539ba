import { expect, test } from 'vitest';

import {
  findTurnOffset,
  getScrollLevel,
  getScrollSeconds,
  getScrollSpeed,
  SCROLL_LEVEL_RANGE,
} from './autoScroll';

test('the speed is one viewport height in the given time', () => {
  expect(getScrollSpeed(600, 40)).toBe(15);
});

test('the levels run from 300 s a screen to 5 s', () => {
  expect(getScrollSeconds(SCROLL_LEVEL_RANGE.min)).toBe(300);
  expect(getScrollSeconds(SCROLL_LEVEL_RANGE.max)).toBe(5);
});

test.each([
  [40, 40],
  [64, 65],
  [1, 5],
])('the level nearest to %i s is %i s', (seconds, expected) => {
  expect(getScrollSeconds(getScrollLevel(seconds))).toBe(expected);
});

test.each([
  [0, 1, 400],
  [900, 1, 1000],
  [1000, 1, null],
  [300, -1, 0],
  [0, -1, null],
] as const)('a turn from offset %i in direction %i leads to %s', (offset, direction, expected) => {
  expect(findTurnOffset({ offset, maxOffset: 1000, viewportHeight: 600 }, direction)).toBe(
    expected,
  );
});
