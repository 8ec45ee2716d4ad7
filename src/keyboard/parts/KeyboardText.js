import { Text } from 'react-native';
import { usePalette } from '../contexts';

// The keyboard's height is fixed, so its text can follow the system's size only so far.
const LARGEST_SCALE = 1.3;

/** Text in one of the palette's colours, named by `tone`. */
export function KeyboardText({ tone = 'label', style, ...props }) {
  const palette = usePalette();
  return <Text maxFontSizeMultiplier={LARGEST_SCALE} style={[{ color: palette[tone] }, style]} {...props} />;
}
