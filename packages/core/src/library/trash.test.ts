import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';

import { getRemainingTrashDays } from './trash';

it.each([
  [-2, 30],
  [0, 30],
  [29.9, 1],
  [30, 0],
  [45, 0],
])('after %d days in Trash, %d remain', (elapsedDays, expectedDays) => {
  expect(getRemainingTrashDays(0, elapsedDays * millisecondsInDay)).toBe(expectedDays);
});
