import { useEffect, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { glassShapes, paintGlowCuts } from '../painting/board';
import { BLUR } from '../painting/glass';
import { boxOf, createKit, record } from '../painting/pen';
import { BlendMode, TileMode } from '../painting/skiaEnums';
import { PictureView } from './PictureView';
import { openGif } from './gif';
import { closeScene, setDressing, setMovie, setMoviePlaying } from './movieScene';
import { Skia } from './skia';
import { isGif } from './useStillImage';
import { openVideo } from './video';

/** The fallback colour under each frame, the shapes in which it is blurred, and RGB edges to cut out of it. */
function dress(outfit, geometry, showKeys) {
  const { keep, paint, owned } = createKit(Skia);
  const picture = (draw) => keep(record(Skia, draw));
  const glassPaint = paint({ blend: BlendMode.SrcIn });
  glassPaint.setImageFilter(keep(Skia.ImageFilter.MakeBlur(BLUR, BLUR, TileMode.Clamp, null)));
  const shapes = glassShapes(outfit, geometry, showKeys);
  return {
    size: { width: geometry.width, height: geometry.height },
    ground: picture((pen) => pen.fill(boxOf(geometry), { color: outfit.scheme.ground.color })),
    glassMask: picture((pen) =>
      shapes.forEach(({ origin, outline }) => pen.at(origin, () => pen.draw(outline, {}))),
    ),
    glassPaint,
    cuts: picture((pen) => showKeys && outfit.keyStyle === 'rgb' && paintGlowCuts(pen, outfit, geometry)),
    owned,
  };
}

/** A GIF or a video, decoded and drawn on the UI thread. One that cannot be read leaves the fallback colour. */
export function MovieLayer({ outfit, geometry, showKeys, playing }) {
  const view = useRef(null);
  const { uri } = outfit.background;
  const open = isGif(outfit.background) ? openGif : openVideo;

  useEffect(() => {
    const { nativeId } = view.current;
    scheduleOnUI(setDressing, nativeId, dress(outfit, geometry, showKeys));
    return () => scheduleOnUI(setDressing, nativeId, null);
  }, [outfit, geometry, showKeys]);

  useEffect(() => scheduleOnUI(setMoviePlaying, view.current.nativeId, playing), [playing]);

  useEffect(() => {
    const { nativeId } = view.current;
    let wanted = true;
    const start = (movie) =>
      wanted ? scheduleOnUI(setMovie, nativeId, movie) : movie?.close(movie.source, {});
    open(uri).then(start, () => start(null));
    return () => {
      wanted = false;
      scheduleOnUI(setMovie, nativeId, null);
    };
  }, [open, uri]);

  // Last, because clean-ups run in the order of their effects.
  useEffect(() => {
    const { nativeId } = view.current;
    return () => scheduleOnUI(closeScene, nativeId);
  }, []);

  return <PictureView ref={view} width={geometry.width} height={geometry.height} top={geometry.headroom} />;
}
