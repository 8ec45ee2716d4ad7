import * as fc from 'fast-check';
import { contrast } from '../skins/contrast';
import { packRows } from './rows';
import { STAMP_LOOKS, stampPixels, stampTypeSize } from './stamps';

test('rows keep the order, and overflow only for an item that is too wide by itself', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 150 })), (sizes) => {
      const rows = packRows(sizes, 100, (size) => size);
      expect(rows.flat()).toEqual(sizes);
      expect(rows.filter((row) => row.length > 1 && row.reduce((a, b) => a + b) > 100)).toEqual([]);
    }),
    { seed: 7 },
  );
  expect(packRows([50, 50, 1], 100, (size) => size)).toEqual([[50, 50], [1]]);
});

test('a stamp has the screen’s own pixels, and never more than 1024 across', () => {
  expect(stampPixels({ width: 200, height: 80 }, 2.625)).toEqual({ width: 525, height: 210 });
  expect(stampPixels({ width: 391, height: 100 }, 2.625)).toEqual({ width: 1024, height: 262 });
});

test('a stamp’s type shrinks as its line grows, down to a size that can be read', () => {
  expect([2, 100, 5000].map((length) => stampTypeSize('a'.repeat(length)))).toEqual([150, 69, 28]);
});

test('every stamp is legible', () => {
  expect(STAMP_LOOKS.filter(({ ground, font }) => contrast(font.color, ground) < 4.5)).toEqual([]);
});
