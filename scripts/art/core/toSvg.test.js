import { scatter } from '../kit/arrange';
import { DAWN } from '../kit/lights';
import { selectPictures } from '../scenes';
import { circle } from './shapes';
import { toSvg } from './toSvg';

const draw = (...layers) => toSvg({ light: DAWN, layers }, 'test');
const dots = (count) => scatter(circle(0, 0, 50, 'glow'), { count, size: [5, 20] });

test('the same seed gives the same scene, and another seed gives another', () => {
  const [picture] = selectPictures(['landscapes/alpine-dawn']);
  expect(toSvg(picture, 'one')).toBe(toSvg(picture, 'one'));
  expect(toSvg(picture, 'one')).not.toBe(toSvg(picture, 'two'));
});

test('changing a layer leaves the layers after it as they were', () => {
  const lastPlacings = (svg) => svg.match(/translate\([^)]+\)/g).slice(-4);
  expect(lastPlacings(draw(dots(3), dots(4)))).toEqual(lastPlacings(draw(dots(9), dots(4))));
});

test("depths and colour names come from the scene's light", () => {
  expect(draw(circle(0, 0, 1, 0))).toContain(`fill="${DAWN.land[0]}"`);
  expect(draw(circle(0, 0, 1, 1))).toContain(`fill="${DAWN.land.at(-1)}"`);
  expect(draw(circle(0, 0, 1, 'haze'))).toContain(`fill="${DAWN.sky.at(-1)}"`);
});

test('a mistyped colour or a broken number stops the build instead of drawing wrongly', () => {
  expect(() => draw(circle(0, 0, 1, 'gloww'))).toThrow('"gloww" is not a colour');
  expect(() => draw(circle(NaN, 0, 1, 'glow'))).toThrow('test has a cx that is not a number');
});
