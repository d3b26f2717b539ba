import type { Page } from '@playwright/test';
import type { Point } from '@standlight/core';
import { zip } from 'es-toolkit';

const REST_SECONDS = 0.1;

/** Moves one finger along each of `paths`, which have the same length, and lifts them. */
export async function dragFingers(page: Page, ...paths: Point[][]) {
  const client = await page.context().newCDPSession(page);
  for (const [index, points] of zip(...paths).entries()) {
    await client.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
  // A finger that lifts while moving starts a fling, and Chromium drops the tap that stops it.
  const timestamp = Date.now() / 1000 + REST_SECONDS;
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
}
