import { Share } from 'react-native';

/** Opens the system's share sheet. Null where there is none. */
export const shareText = (message) => Share.share({ message });
