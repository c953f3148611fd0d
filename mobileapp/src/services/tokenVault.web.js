import AsyncStorage from '@react-native-async-storage/async-storage';

// Browsers have no keychain.
const KEY = 'cp/token';

export const tokenVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
