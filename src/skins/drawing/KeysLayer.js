import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { createKeyboardPictures } from '../painting/keyboardPictures';
import { PictureView, sendPicture } from './PictureView';
import { useFontsVersion } from './fonts';
import { Skia } from './skia';
import { useStillImage } from './useStillImage';

/** The background and the keys at rest. It draws when its props change, and never for a press. */
export function KeysLayer({ outfit, moving, geometry, shift, showKeys }) {
  const view = useRef(null);
  const [pictures] = useState(() => createKeyboardPictures(Skia));
  const image = useStillImage(outfit.background) ?? null;
  const fontsVersion = useFontsVersion();

  useLayoutEffect(() => {
    const picture = pictures.compose({ outfit, image, moving, geometry, shift, showKeys, fontsVersion });
    sendPicture(view.current.nativeId, picture);
  }, [pictures, outfit, image, moving, geometry, shift, showKeys, fontsVersion]);
  useEffect(() => pictures.release, [pictures]);

  return <PictureView ref={view} width={geometry.width} height={geometry.height} top={geometry.headroom} />;
}
