// Browsers offer service workers only over HTTPS and on localhost.
export const canOpenOffline = 'serviceWorker' in navigator;

// It has no slash because the navigator writes home's address without one.
const SCOPE = '/app';

/** Keeps the app's files on the device. An update downloads meanwhile, and runs from the next launch. */
export function installOfflineShell() {
  if (!canOpenOffline || __DEV__) return;
  // It fails with no connection, and is tried again at the next launch.
  navigator.serviceWorker.register('/app/sw.js', { scope: SCOPE }).catch(() => {});
}
