import { SkiaPictureView } from '@shopify/react-native-skia';

const { SkiaViewApi } = globalThis;

/**
 * Puts a picture on the view whose ref has that `nativeId`, from either thread and without a React render.
 * The picture is the view's from then on.
 */
export function showPicture(nativeId, picture) {
  'worklet';
  SkiaViewApi.setJsiProperty(nativeId, 'picture', picture);
  picture.dispose();
}

/** A canvas that draws only when it is shown a picture. */
export function PictureView({ ref, width, height, top = 0 }) {
  const style = { position: 'absolute', left: 0, top, width, height };
  return <SkiaPictureView ref={ref} pointerEvents="none" style={style} />;
}
