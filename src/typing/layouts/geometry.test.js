import * as fc from 'fast-check';
import { LANGUAGES } from '../languages';
import { placeChoices } from '../touch/choices';
import { buildGeometry } from './geometry';
import { centreOf, keyAt } from './hitTest';
import { letterGridOf } from './letterGrid';
import { SAMPLE_REQUEST } from './sampleGeometry';

const SLACK = 1e-6;
const LAYOUTS = Object.values(LANGUAGES).flatMap(({ layouts }) => Object.values(layouts));

const english = (settings, layout = 'qwerty', more) =>
  buildGeometry(LANGUAGES.en.layouts[layout].load(), {
    ...SAMPLE_REQUEST,
    settings: { ...SAMPLE_REQUEST.settings, ...settings },
    ...more,
  });
const find = ({ keys }, name) => keys.find((key) => key.label === name || key.kind === name);

const percent = (min, max) => fc.integer({ min, max });
const anyGeometry = fc
  .record({
    layout: fc.constantFrom(...LAYOUTS),
    screen: fc.constantFrom(
      [320, 568],
      [360, 740],
      [412, 915],
      [740, 360],
      [915, 412],
      [800, 1280],
      [1280, 800],
    ),
    layer: fc.constantFrom('letters', 'letters', 'symbols', 'moreSymbols'),
    variant: fc.constantFrom('text', 'text', 'email', 'url', 'number', 'pin', 'phone', 'date'),
    hasLanguageKey: fc.boolean(),
    inset: fc.constantFrom(0, 24),
    settings: fc.record({
      keyHeightPct: percent(80, 140),
      keyWidthPortraitPct: percent(80, 120),
      keyWidthLandscapePct: percent(80, 120),
      bottomPadding: percent(0, 64),
      oneHanded: fc.constantFrom('off', 'left', 'right'),
      numberRow: fc.boolean(),
      arrowRow: fc.boolean(),
      swapSideColumns: fc.boolean(),
    }),
  })
  .map(({ layout, screen: [screenWidth, screenHeight], inset, ...request }) => {
    const environment = { screenWidth, screenHeight, insetLeft: inset, insetRight: 0, insetBottom: inset };
    const geometry = buildGeometry(layout.load(), {
      ...SAMPLE_REQUEST,
      ...request,
      width: screenWidth,
      environment,
    });
    return { geometry, environment };
  });

const check = (predicate) => fc.assert(fc.property(anyGeometry, predicate), { seed: 5, numRuns: 400 });

test('on every layout and setting, keys stay on the screen, apart, and answer their own touches', () => {
  check(({ geometry, environment }) => {
    const misplaced = geometry.keys.filter((key) => {
      const { x, y } = centreOf(key);
      const inside =
        key.x >= environment.insetLeft &&
        key.x + key.width <= geometry.width &&
        key.y + key.height <= geometry.height - environment.insetBottom;
      const ownsEdges = [key.x + SLACK, x, key.x + key.width - SLACK].every(
        (at) => keyAt(geometry, at, y) === key,
      );
      return !inside || !ownsEdges || key.width < 9 || key.height < 14;
    });
    expect(misplaced).toEqual([]);
    expect(geometry.height - environment.insetBottom).toBeLessThan(environment.screenHeight * 0.75);
  });
});

test('long-press choices stay on the surface and never overlap', () => {
  check(({ geometry }) => {
    const faulty = geometry.keys.filter((key) => {
      const items = key.shiftedChoices.length > 0 ? placeChoices(key.shiftedChoices, key, geometry) : [];
      const apart = new Set(items.map(({ x, y }) => `${x} ${y}`)).size === items.length;
      return (
        !apart ||
        items.some(({ x, y, width }) => x < 0 || x + width > geometry.width || y < -geometry.headroom)
      );
    });
    expect(faulty).toEqual([]);
  });
});

test('QWERTY is staggered by half a key', () => {
  const { letterKeys } = letterGridOf(english());
  const place = (letter) =>
    ['x', 'y'].map((axis) => +letterKeys.find((key) => key.letters === letter)[axis].toFixed(6));
  expect([...'qaz'].map(place)).toEqual([
    [0.5, 0.5],
    [1, 1.5],
    [2, 2.5],
  ]);
});

test('every layer is equally tall', () => {
  const heights = ['letters', 'symbols'].map(
    (layer) => english({ numberRow: true }, 'qwerty', { layer }).height,
  );
  expect(heights[0]).toBe(heights[1]);
});

test('key width narrows around the centre, and widens letters at the cost of gaps and side keys', () => {
  const [narrow, usual, wide] = [80, 100, 120].map((keyWidthPortraitPct) => english({ keyWidthPortraitPct }));
  expect(centreOf(narrow.keyArea).x).toBeCloseTo(centreOf(usual.keyArea).x);
  expect(narrow.keyArea.width).toBeCloseTo(usual.keyArea.width * 0.8);
  for (const letter of 'qaz') expect(find(wide, letter).width).toBeGreaterThan(find(usual, letter).width);
  expect(find(wide, 'shift').width).toBeLessThan(find(usual, 'shift').width);
});

test.each(['qwerty', '12key'])('swapped side columns put backspace on the left of %s', (layout) => {
  expect(find(english({ swapSideColumns: true }, layout), 'backspace').x).toBeLessThan(20);
});

test.each([false, true])(
  '12-key arrows point outwards when swapped side columns are %s',
  (swapSideColumns) => {
    const arrows = english({ swapSideColumns }, '12key').keys.filter(({ kind }) => kind === 'arrow');
    expect(arrows.map(({ direction }) => direction)).toEqual(['left', 'right']);
  },
);

test('the number row takes the digits off the top letters', () => {
  expect(find(english(), 'w')).toMatchObject({ hint: '2' });
  expect(find(english({ numberRow: true }), 'w')).toMatchObject({ hint: null });
  expect(find(english({ numberRow: true }), '2').y).toBeLessThan(find(english({ numberRow: true }), 'w').y);
});
