import { scheduleOnUI } from 'react-native-worklets';

import { SkiaPictureView } from './skia';

const { SkiaViewApi } = globalThis;

/**
 * Puts a picture on the view whose ref has that `nativeId`, from the UI thread and without a React render.
 * The picture is the view's from then on.
 */
export function showPicture(nativeId, picture) {
  'worklet';
  SkiaViewApi.setJsiProperty(nativeId, 'picture', picture);
  picture.dispose();
}

/** The same from the JavaScript thread. Skia loses a picture that is set there while the view is drawing. */
export const sendPicture = (nativeId, picture) => scheduleOnUI(showPicture, nativeId, picture);

/** A canvas that draws only when it is shown a picture. */
export function PictureView({ ref, width, height, top = 0 }) {
  const style = { position: 'absolute', left: 0, top, width, height };
  return <SkiaPictureView ref={ref} pointerEvents="none" style={style} />;
}
