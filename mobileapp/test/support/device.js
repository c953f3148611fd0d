/** What the mocked native modules and network read. `launchApp` fills it in for each test. */
export const device = { api: null, keychain: new Map(), netListeners: new Set() };
