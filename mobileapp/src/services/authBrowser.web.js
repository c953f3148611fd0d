const KEY = 'cp/google-verifier';

/** The page itself makes the trip, since browsers block a pop-up that opens after a request. */
export const authBrowser = {
  returnAddress: () => `${window.location.origin}/app/`,

  /** Ends only when Back brings this very page out of the browser's cache. */
  visit: (url) =>
    new Promise((resolve) => {
      window.addEventListener('pageshow', ({ persisted }) => persisted && resolve(null));
      window.location.assign(url);
    }),

  async takeLaunchAddress() {
    const { href, pathname } = window.location;
    window.history.replaceState(window.history.state, '', pathname);
    return href;
  },

  keepVerifier: async (verifier) => sessionStorage.setItem(KEY, verifier),

  async takeVerifier() {
    const verifier = sessionStorage.getItem(KEY);
    sessionStorage.removeItem(KEY);
    return verifier;
  },
};
