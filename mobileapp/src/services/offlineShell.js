/** A native app carries its own code, so there is nothing to cache. */
export const installOfflineShell = () => {};

export const canOpenOffline = true;
