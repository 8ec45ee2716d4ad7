export { Skia, SkiaPictureView, loadData } from '@shopify/react-native-skia';
