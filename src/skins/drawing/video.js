import { Platform } from 'react-native';

import { Skia } from './skia';

// Skia's Android player has no clock and loops only its sound: nextImage() decodes one more frame whenever it
// is called, until the file ends. (Its useVideo hook also releases each frame before it is drawn.) So the
// pace and the loop are kept here.

// Further ahead than this, the player is still reporting its position from before the last seek.
const STALE_MS = 300;

// The player calls Image.getHardwareBuffer() unchecked. Before Android 9 that method is missing, and the Java
// error would end the process each time the keyboard showed.
const FIRST_API_LEVEL = 28;

function nextFrame({ video, duration }, reel, elapsed) {
  'worklet';
  reel.playhead = (reel.playhead ?? 0) + elapsed;
  if (duration > 0 && reel.playhead >= duration) {
    video.seek(0);
    reel.playhead = 0;
  }
  const ahead = video.currentTime() - reel.playhead;
  return reel.frame && ahead > 0 && ahead < Math.min(STALE_MS, duration / 2) ? null : video.nextImage();
}

function setPlaying({ video }, playing) {
  'worklet';
  if (playing) video.play();
  else video.pause();
}

function close({ video }) {
  'worklet';
  video.pause();
  video.dispose();
}

/** A muted, looping movie, as movieScene.js plays them; null if this phone cannot play one. */
export async function openVideo(uri) {
  if (Platform.Version < FIRST_API_LEVEL) return null;
  const video = Skia.Video(uri);
  video.setVolume(0);
  video.setLooping(true);
  return {
    source: { video, duration: video.duration() },
    turn: video.rotation(),
    nextFrame,
    setPlaying,
    close,
  };
}
