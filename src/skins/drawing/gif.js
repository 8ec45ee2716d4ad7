import { Skia, loadData } from './skia';

const FINISHED = -1;
// Browsers slow down GIFs that ask for less than this, and GIFs are made to look right in browsers.
const SHORTEST_FRAME_MS = 20;
const USUAL_FRAME_MS = 100;

function nextFrame({ data, first }, reel, elapsed) {
  'worklet';
  reel.wait = (reel.wait ?? 0) - elapsed;
  if (reel.wait > 0) return null;
  if (!reel.decoder) {
    reel.decoder = first;
  } else if (reel.decoder.currentFrameDuration() === FINISHED) {
    // A GIF that asks to be played once loops here too.
    reel.decoder.dispose();
    reel.decoder = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
  } else {
    reel.decoder.decodeNextFrame();
  }
  const duration = reel.decoder.currentFrameDuration();
  reel.wait = duration < SHORTEST_FRAME_MS ? USUAL_FRAME_MS : duration;
  return reel.decoder.getCurrentFrame();
}

function setPlaying() {
  'worklet';
}

function close({ data, first }, reel) {
  'worklet';
  (reel.decoder ?? first).dispose();
  data.dispose();
}

/** A movie, as movieScene.js plays them; null if the file is no GIF. */
export const openGif = (uri) =>
  loadData(uri, (data) => {
    const first = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
    if (!first) return null;
    return {
      source: { data, first },
      turn: 0,
      single: first.getFrameCount() < 2,
      nextFrame,
      setPlaying,
      close,
    };
  });
