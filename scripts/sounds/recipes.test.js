import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SOUNDS } from '../../src/services/feedback/soundNames';
import { RECIPES } from './recipes';
import { encodeWav, render, SAMPLE_RATE } from './synthesis';

const energy = (samples) => samples.reduce((sum, sample) => sum + sample * sample, 0);

/** Brightness (the RMS frequency) and length (the mean time of the energy), both in octaves. */
function character(samples) {
  const slopes = samples.slice(1).map((sample, index) => sample - samples[index]);
  const hz = (Math.sqrt(energy(slopes) / energy(samples)) * SAMPLE_RATE) / (2 * Math.PI);
  const length = energy(samples.map((sample, index) => sample * Math.sqrt(index))) / energy(samples);
  return [Math.log2(hz), Math.log2(length)];
}

test.each(SOUNDS)('%s is committed as its recipe makes it, and starts and ends without a crack', (name) => {
  const samples = render(RECIPES[name]());
  const committed = readFileSync(path.join(__dirname, '../../assets/sounds', `${name}.wav`));
  expect(committed.equals(encodeWav(samples))).toBe(true);
  expect(Math.abs(samples.at(-1))).toBe(0);
  expect(Math.abs(samples[0])).toBeLessThan(0.3);
});

test('any two sounds differ by more than half an octave in brightness or length', () => {
  const characters = SOUNDS.map((name) => character(render(RECIPES[name]())));
  const gaps = characters.flatMap((one, index) =>
    characters
      .slice(index + 1)
      .map((other) => Math.max(...one.map((value, axis) => Math.abs(value - other[axis])))),
  );
  expect(Math.min(...gaps)).toBeGreaterThan(0.5);
});
