export interface Reporting {
  /** Records a fault in `operation`. Never throws. Pass no chart text, token or email address. */
  reportError: (error: unknown, operation: string) => void;
}

export const consoleReporting: Reporting = {
  reportError: (error, operation) => console.error(`${operation} failed:`, error),
};
