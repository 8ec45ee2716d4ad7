// The package's entry also evaluates a second React renderer and Reanimated, and the keyboard needs neither.
// These are the files that the entry re-exports on Android, so both ways give the same objects.
import '@shopify/react-native-skia/src/skia/NativeSetup';

export { Skia } from '@shopify/react-native-skia/src/skia/Skia';
export { loadData } from '@shopify/react-native-skia/src/skia/core/Data';
export { SkiaPictureView } from '@shopify/react-native-skia/src/views/SkiaPictureView';
