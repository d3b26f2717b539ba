import { expect, type Page } from '@playwright/test';

export function expectSyncStatus(page: Page, status: string) {
  const name = `Sync status: ${status}`;
  return expect(page.getByRole('button', { name, exact: true })).toBeVisible();
}
