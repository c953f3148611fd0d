// Browsers offer service workers only over HTTPS and on localhost.
export const canOpenOffline = 'serviceWorker' in navigator;

export function installOfflineShell() {
  // It fails with no connection, and is tried again at the next launch.
  if (canOpenOffline && !__DEV__) navigator.serviceWorker.register('/app/sw.js').catch(() => {});
}
