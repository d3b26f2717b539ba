import path from 'node:path';

import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import which from 'which';

import type { Session } from '@/api/types';

export const WEB_DIRECTORY = path.resolve(process.env.WEB_DIRECTORY ?? 'apps/mobile/dist/web');

export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const PHONE_VIEWPORT = { width: 390, height: 844 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}

export interface DeviceOptions extends BrowserContextOptions {
  /** Without it, the device starts signed out. */
  session?: Session;
}

/** Describes a browser context with touch, which stands for one device. */
export function buildDeviceOptions(
  serverUrl: string,
  { session, ...options }: DeviceOptions,
): BrowserContextOptions {
  const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
  return {
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    // Otherwise each device would download the whole export.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...options,
  };
}

export async function openDevicePage(
  browser: Browser,
  serverUrl: string,
  options: DeviceOptions = {},
): Promise<Page> {
  const context = await browser.newContext(buildDeviceOptions(serverUrl, options));
  return context.newPage();
}

/** Waits until the service worker has cached the app. The device must allow `serviceWorkers`. */
export async function waitForOfflineShell(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
}
