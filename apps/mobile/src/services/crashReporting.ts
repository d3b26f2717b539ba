import { TurboModuleRegistry } from 'react-native';

import { consoleReporting, type Reporting } from './reporting';

async function sendReport(error: unknown, operation: string): Promise<void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  recordError(
    getCrashlytics(),
    error instanceof Error ? error : new Error(String(error)),
    operation,
  );
}

async function installGlobalHandlers(): Promise<void> {
  const { getCrashlytics } = await import('@react-native-firebase/crashlytics');
  // Creating the instance installs its handlers for uncaught errors and rejections.
  getCrashlytics();
}

function logUnavailable(error: unknown): void {
  console.warn('Crashlytics is unavailable:', error);
}

/** Firebase is imported on demand, because a build without its project file does not link it. */
export function createCrashReporting(): Reporting {
  // Unlinked, the import throws, and Metro makes that a fatal error instead of a rejection.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return consoleReporting;
  installGlobalHandlers().catch(logUnavailable);
  return {
    reportError: (error, operation) => {
      sendReport(error, operation).catch(logUnavailable);
    },
  };
}
