import { Skia } from './skia';

// Skia's own web player is silent but not `muted`, and browsers start only muted videos unasked.

const FRAME_MS = 30;

function nextFrame(element, reel, elapsed) {
  reel.wait = (reel.wait ?? 0) - elapsed;
  if (reel.wait > 0 || element.readyState < element.HAVE_CURRENT_DATA) return null;
  reel.wait = FRAME_MS;
  return Skia.Image.MakeImageFromNativeBuffer(element);
}

function setPlaying(element, playing) {
  // play() rejects when a pause overtakes it, which leaves things as they should be.
  if (playing) element.play().catch(() => {});
  else element.pause();
}

function close(element) {
  element.removeAttribute('src');
  element.load();
}

export function openVideo(uri) {
  const element = Object.assign(document.createElement('video'), {
    muted: true,
    loop: true,
    playsInline: true,
  });
  return new Promise((resolve, reject) => {
    element.onloadeddata = () =>
      resolve(element.videoWidth > 0 ? { source: element, turn: 0, nextFrame, setPlaying, close } : null);
    element.onerror = () => reject(new Error('The video could not be decoded.'));
    element.src = uri;
  });
}
