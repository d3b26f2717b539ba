/** Registers the worker that scripts/finishWebExport.ts generates. */
export function registerServiceWorker(): void {
  // After the load, so that filling the cache does not compete with the app's start.
  addEventListener('load', () => {
    // Private browsing can lack or refuse service workers. The app then loads only online.
    navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  });
}
