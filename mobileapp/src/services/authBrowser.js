import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

const KEY = 'cp/google-verifier';

/** The trip through the system browser. */
export const authBrowser = {
  returnAddress: () => Linking.createURL('google'),

  /** Gives the address that the browser came back to, or null when the user closed it. */
  async visit(url, returnTo) {
    const result = await WebBrowser.openAuthSessionAsync(url, returnTo);
    return result.type === 'success' ? result.url : null;
  },

  // Android may end the app while the browser is in front. The deep link then starts it again.
  takeLaunchAddress: () => Linking.getInitialURL(),

  keepVerifier: (verifier) => AsyncStorage.setItem(KEY, verifier),

  async takeVerifier() {
    const verifier = await AsyncStorage.getItem(KEY);
    if (verifier) await AsyncStorage.removeItem(KEY);
    return verifier;
  },
};
