import * as SecureStore from 'expo-secure-store';

const KEY = 'cp.token';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
  // No other copy of the app can change it.
  onChange: () => () => {},
};
