import AsyncStorage from '@react-native-async-storage/async-storage';
import { onOtherTabWrite } from './otherTabs';

// Browsers have no keychain.
const KEY = 'cp/token';

export const tokenVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
  // The key is null when all storage was cleared.
  onChange: (listener) => onOtherTabWrite((key) => (key ?? KEY) === KEY && listener()),
};
