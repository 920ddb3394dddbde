import { useReducedMotion } from 'react-native-reanimated';

/** Returns `style`, a Reanimated CSS transition or animation, or null under reduced motion. */
export const useMotionStyle = style => (useReducedMotion() ? null : style);
