import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { record } from '../painting/pen';
import { PictureView, sendPicture } from './PictureView';
import { fonts } from './fonts';
import { inTurn } from './inTurn';
import { Skia } from './skia';
import { useFailure } from './useFailure';

/** A still drawing, made by `paint(pen)` when that changes. It shows `color` until then, or while `paint` is null. */
export function Sketch({ width, height, color, paint }) {
  const view = useRef(null);
  const guard = useFailure();

  useEffect(() => {
    if (!paint) return undefined;
    let cancel;
    function draw() {
      const picture = record(Skia, paint);
      if (!fonts.isLoading()) return sendPicture(view.current.nativeId, picture);
      picture.dispose();
      cancel = fonts.store.subscribe(() => {
        cancel();
        enqueue();
      });
    }
    function enqueue() {
      cancel = inTurn(() => view.current && guard(draw));
    }
    enqueue();
    return () => {
      cancel();
    };
  }, [paint, guard]);

  return (
    <View style={{ width, height, backgroundColor: color, pointerEvents: 'none' }}>
      <PictureView ref={view} width={width} height={height} still />
    </View>
  );
}
