import { drawBurst } from '../painting/effects';
import { showPicture } from './PictureView';
import { scenes } from './scenes';
import { Skia } from './skia';

// Worklets. Only the UI thread reads or writes a scene, and whatever is handed over is released there too,
// so no picture can be released while a frame is drawing it.

// A tap can be shorter than a frame. Its popup stays this long after the finger lifts.
const LINGER_MS = 70;
const MAX_BURSTS = 6;

function dropPictures(scene) {
  'worklet';
  scene.pictures?.keys.dispose();
  scene.pictures?.above.dispose();
  scene.pictures = null;
  scene.dropAt = null;
}

function drawFrame(scene) {
  'worklet';
  const now = performance.now();
  const { effect } = scene;
  if (scene.dropAt !== null && now >= scene.dropAt) dropPictures(scene);
  scene.bursts = scene.bursts.filter((burst) => now - burst.start < effect.life);

  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.translate(0, scene.headroom);
  if (scene.pictures) canvas.drawPicture(scene.pictures.keys);
  for (const burst of scene.bursts) drawBurst(canvas, effect, burst, (now - burst.start) / effect.life);
  if (scene.pictures) canvas.drawPicture(scene.pictures.above);
  showPicture(scene.nativeId, recorder.finishRecordingAsPicture());
  recorder.dispose();
}

/** Asks for frames only while something is still moving or lingering. */
function keepDrawing(scene) {
  'worklet';
  const next = () => {
    scene.looping = !scene.closed && (scene.bursts.length > 0 || scene.dropAt !== null);
    if (scene.looping) requestAnimationFrame(tick);
  };
  const tick = () => {
    const due = scene.bursts.length > 0 || (scene.dropAt !== null && performance.now() >= scene.dropAt);
    if (due && !scene.closed) drawFrame(scene);
    next();
  };
  if (!scene.looping) next();
}

export function openScene(nativeId, { headroom, effect }) {
  'worklet';
  scenes().set(nativeId, {
    nativeId,
    headroom,
    effect,
    pictures: null,
    dropAt: null,
    bursts: [],
    looping: false,
    closed: false,
  });
}

/** `pictures` is { keys, above } for the fingers now down, or null; `taps` are the keys that have just been hit. */
export function updateScene(nativeId, pictures, taps) {
  'worklet';
  const scene = scenes().get(nativeId);
  const now = performance.now();
  if (pictures) {
    dropPictures(scene);
    scene.pictures = pictures;
    const bursts = scene.effect ? taps.map(({ x, y }) => ({ x, y, start: now, seed: now % 1000 })) : [];
    scene.bursts = [...scene.bursts, ...bursts].slice(-MAX_BURSTS);
    drawFrame(scene);
  } else if (scene.pictures && scene.dropAt === null) {
    scene.dropAt = now + LINGER_MS;
  }
  keepDrawing(scene);
}

export function closeScene(nativeId, viewRemains) {
  'worklet';
  const scene = scenes().get(nativeId);
  const showing = scene.pictures !== null || scene.bursts.length > 0;
  scenes().delete(nativeId);
  scene.closed = true;
  scene.bursts = [];
  dropPictures(scene);
  if (showing && viewRemains) drawFrame(scene);
  scene.effect?.owned.forEach((object) => object.dispose());
}
