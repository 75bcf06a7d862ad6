import { useWindowDimensions } from 'react-native';

const LARGE_ABOVE = 1.15;

/** Whether the system's text size is past what things set side by side can hold. */
export const useLargeText = () => useWindowDimensions().fontScale > LARGE_ABOVE;
