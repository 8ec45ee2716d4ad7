import { drawCover } from '../painting/ground';
import { showPicture } from './PictureView';
import { scenes } from './scenes';
import { Skia } from './skia';

// Worklets, with a scene as in pressScene.js. A movie is { source, turn, single } and three worklets:
// nextFrame(source, reel, elapsedMs) -> a new image or null, setPlaying(source, playing) and
// close(source, reel). `reel` is the movie's own state on the UI thread.

// A paused movie gets this long to give its first frame.
const FIRST_FRAME_MS = 3000;
// After a stall the movie carries on from where it was, and does not race to catch up.
const LONGEST_STEP_MS = 100;

function drawFrame({ nativeId, dressing, movie, reel }) {
  'worklet';
  if (!dressing) return;
  const { size, ground, glassMask, glassPaint, cuts } = dressing;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.drawPicture(ground);
  if (reel.frame) {
    drawCover(canvas, reel.frame, size, null, movie.turn);
    canvas.saveLayer();
    canvas.drawPicture(glassMask);
    drawCover(canvas, reel.frame, size, glassPaint, movie.turn);
    canvas.restore();
  }
  canvas.drawPicture(cuts);
  showPicture(nativeId, recorder.finishRecordingAsPicture());
  recorder.dispose();
}

function advance(scene, elapsed) {
  'worklet';
  const { movie, reel } = scene;
  const frame = movie.nextFrame(movie.source, reel, elapsed);
  if (!frame) return;
  reel.frame?.dispose();
  reel.frame = frame;
  drawFrame(scene);
}

function keepPlaying(scene) {
  'worklet';
  const started = performance.now();
  let last = started;
  const tick = () => {
    const now = performance.now();
    const { movie, reel, playing } = scene;
    scene.looping =
      Boolean(movie) && (reel.frame ? playing && !movie.single : now - started < FIRST_FRAME_MS);
    if (!scene.looping) return;
    advance(scene, Math.min(now - last, LONGEST_STEP_MS));
    last = now;
    requestAnimationFrame(tick);
  };
  scene.movie?.setPlaying(scene.movie.source, scene.playing);
  if (!scene.looping) tick();
}

function sceneOf(nativeId) {
  'worklet';
  if (!scenes().has(nativeId)) {
    scenes().set(nativeId, {
      nativeId,
      dressing: null,
      movie: null,
      reel: {},
      playing: false,
      looping: false,
    });
  }
  return scenes().get(nativeId);
}

/** Follows the last `setDressing` and `setMovie`, which release what the scene held. */
export function closeScene(nativeId) {
  'worklet';
  scenes().delete(nativeId);
}

/** What the frames are drawn with, or null to release it. */
export function setDressing(nativeId, dressing) {
  'worklet';
  const scene = sceneOf(nativeId);
  scene.dressing?.owned.forEach((object) => object.dispose());
  scene.dressing = dressing;
  drawFrame(scene);
}

/** The movie to play, or null to close it. */
export function setMovie(nativeId, movie) {
  'worklet';
  const scene = sceneOf(nativeId);
  scene.reel.frame?.dispose();
  scene.movie?.close(scene.movie.source, scene.reel);
  scene.movie = movie;
  scene.reel = {};
  drawFrame(scene);
  keepPlaying(scene);
}

export function setMoviePlaying(nativeId, playing) {
  'worklet';
  const scene = sceneOf(nativeId);
  scene.playing = playing;
  keepPlaying(scene);
}
