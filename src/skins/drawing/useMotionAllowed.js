import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** False under reduced motion. Reanimated reads that setting only at start, and a keyboard lives for days. */
export const useMotionAllowed = create(() => true);

const follow = (reduced) => useMotionAllowed.setState(!reduced, true);
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
