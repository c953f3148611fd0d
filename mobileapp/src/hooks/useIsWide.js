import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether the window has room for columns side by side. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
