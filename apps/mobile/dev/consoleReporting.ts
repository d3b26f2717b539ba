import type { Reporting } from '@/services/reporting';

export const consoleReporting: Reporting = {
  reportError: (error, operation) => console.error(`${operation} failed:`, error),
};
