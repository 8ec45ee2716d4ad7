import { writeContainer } from '../../../scripts/dictionaries/writeContainer';
import { openContainer } from './container';

const SECTIONS = {
  odd: Uint8Array.of(1, 2, 3),
  signed: Int16Array.of(-5),
  empty: new Uint32Array(0),
  real: Float32Array.of(0.5),
};
const file = () => writeContainer('sample-1', SECTIONS);

test('sections come back as views on the same bytes', () => {
  const bytes = file();
  const sections = openContainer(bytes, 'sample-1');
  expect(sections).toEqual(SECTIONS);
  expect(sections.real.buffer).toBe(bytes.buffer);
});

test('bytes at an odd offset are read too', () => {
  expect(openContainer(Uint8Array.of(0, ...file()).subarray(1), 'sample-1')).toEqual(SECTIONS);
});

test('another format and a file cut at any length are refused', () => {
  const bytes = file();
  expect(() => openContainer(bytes, 'sample-2')).toThrow('not a whole');
  for (let length = 0; length < bytes.length; length++) {
    expect(() => openContainer(bytes.subarray(0, length), 'sample-1')).toThrow('not a whole');
  }
});

test('the writer refuses what the reader could not read', () => {
  expect(() => writeContainer('sample-1', { list: new Float64Array(1) })).toThrow('not a supported');
  expect(() => writeContainer('x'.repeat(25), {})).toThrow('must be 1 to 24');
});
