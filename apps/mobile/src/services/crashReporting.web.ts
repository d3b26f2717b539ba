import { consoleReporting, type Reporting } from './reporting';

/** Crashlytics has no browser SDK, so reports go to the browser's console. */
export function createCrashReporting(): Reporting {
  return consoleReporting;
}
