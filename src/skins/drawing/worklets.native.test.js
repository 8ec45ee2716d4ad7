import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { openGif } from './gif';
import * as movieScene from './movieScene';
import * as pressScene from './pressScene';
import { openVideo } from './video';

const GIF = new Uint8Array(readFileSync('test/skins/clip.gif'));

/** The names of the functions that are reached from `values` and could not run on the UI thread. */
function plainFunctions(values, seen = new Set()) {
  return Object.entries(values).flatMap(([name, value]) => {
    if (typeof value !== 'function' || seen.has(value)) return [];
    seen.add(value);
    return value.__workletHash ? plainFunctions(value.__closure, seen) : [name];
  });
}

test('everything that the UI thread calls is a worklet', async () => {
  const player = { setVolume() {}, setLooping() {}, duration: () => 1000, rotation: () => 0 };
  jest.spyOn(Skia, 'Video').mockReturnValue(player);
  for (const entries of [pressScene, movieScene, await openGif(GIF), await openVideo('file:///clip.mp4')]) {
    expect(plainFunctions(entries)).toEqual([]);
  }
  expect(plainFunctions({ openGif })).toEqual(['openGif']);
});

test("a GIF keeps each frame for that frame's own time, and goes round again", async () => {
  const { source, nextFrame } = await openGif(GIF);
  const reel = {};
  const frames = Array.from({ length: 100 }, () => nextFrame(source, reel, 10)).filter(Boolean);
  const colors = frames.map((frame) => frame.readPixels().join());
  // Three frames in 370 ms, for a second.
  expect(frames.length).toBeGreaterThanOrEqual(8);
  expect(frames.length).toBeLessThanOrEqual(9);
  expect(new Set(colors).size).toBe(3);
  expect(colors.slice(3, 6)).toEqual(colors.slice(0, 3));
});
