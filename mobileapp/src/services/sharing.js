import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

/** Resolves to whether it was copied. */
export const copyText = (text) => Clipboard.setStringAsync(text);

/** Opens the system's share sheet. */
export const shareText = (message) => Share.share({ message });
