import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.3;

/** The system font scale is large enough that side-by-side content should stack. */
export const useHasLargeText = () => useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
