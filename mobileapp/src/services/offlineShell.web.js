// Browsers offer service workers only over HTTPS and on localhost.
export const canOpenOffline = 'serviceWorker' in navigator;

const OPEN_TAB = 'cp/open-tab';

/** Each tab shares one lock for as long as it is open, so the holders are the open tabs. */
const joinOpenTabs = () =>
  new Promise((joined) => {
    navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => joined()));
  });

async function isOnlyTab() {
  const { held } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB).length === 1;
}

/**
 * An update that is downloaded waits until every tab has closed, so that none loses the files it runs on.
 * A reload never closes the tab, so a lone tab lets the update in as it launches.
 */
async function launch() {
  const { serviceWorker } = navigator;
  // A link from a mail or a sign-in may not survive being loaded twice.
  const isPlainLaunch = !window.location.search;
  await joinOpenTabs();
  const update = (await serviceWorker.getRegistration())?.waiting;
  if (update && isPlainLaunch && (await isOnlyTab())) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    update.postMessage({ type: 'SKIP_WAITING' });
  }
  // The scope has no slash because the navigator writes home's address without one.
  await serviceWorker.register('/app/sw.js', { scope: '/app' });
}

let launching = null;

export function installOfflineShell() {
  // It fails with no connection, and is tried again at the next launch.
  if (canOpenOffline && !__DEV__) launching ??= launch().catch(() => {});
}
