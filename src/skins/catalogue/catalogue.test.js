import { statSync } from 'node:fs';

import * as v from 'valibot';

import { SOUNDS } from '../../services/feedback/soundNames';
import { FONTS, GENRES, KEY_SHAPES, POPUP_SHAPES, SkinSchema, TAP_EFFECTS } from '../schema';
import { STANDARD, findBuiltIn, findPicture, listBuiltIn } from '.';

const skins = listBuiltIn();
const pictures = skins.filter(({ background }) => background.type === 'artwork');
const others = skins.filter((skin) => !pictures.includes(skin));
const free = (list) => list.filter(({ premium }) => !premium);
const rgb = (list) => list.filter(({ keyStyle }) => keyStyle === 'rgb');
const distinct = (list, field) => new Set(list.map((skin) => skin[field])).size;

test('there are 275 skins besides Standard, each with its own id and name', () => {
  expect(skins).toHaveLength(275);
  expect(distinct([STANDARD, ...skins], 'id')).toBe(276);
  expect(distinct([STANDARD, ...skins], 'name')).toBe(276);
});

test('236 are pictures, 19 or 20 in each genre', () => {
  expect(pictures).toHaveLength(236);
  for (const { id } of GENRES)
    expect([19, 20]).toContain(pictures.filter(({ genre }) => genre === id).length);
});

test('18 are free: a picture of each genre, one RGB and five more', () => {
  expect(free(skins)).toHaveLength(18);
  expect(free(pictures).map(({ genre }) => genre)).toEqual(GENRES.map(({ id }) => id));
  expect(rgb(free(others))).toHaveLength(1);
  expect(STANDARD.premium).toBe(false);
});

test('the other 39 include eight RGB skins and use every option', () => {
  expect(others).toHaveLength(39);
  expect(rgb(others).length).toBeGreaterThanOrEqual(8);
  const options = {
    keyShape: KEY_SHAPES,
    font: FONTS,
    popupShape: POPUP_SHAPES,
    tapEffect: TAP_EFFECTS,
    sound: SOUNDS,
  };
  for (const [field, list] of Object.entries(options)) expect(distinct(others, field)).toBe(list.length);
});

test('the pictures take at most 15 MB, and each has a smaller thumbnail', () => {
  const sizes = pictures.map(({ id }) => findPicture(id)).map((each) => [each.source(), each.thumbnail()]);
  expect(sizes.reduce((sum, [file]) => sum + statSync(file).size, 0)).toBeLessThanOrEqual(15e6);
  for (const [file, thumbnail] of sizes) expect(statSync(thumbnail).size).toBeLessThan(statSync(file).size);
});

test('every built-in skin fits the schema and is found by its id', () => {
  for (const skin of [STANDARD, ...skins]) {
    expect(v.parse(SkinSchema, skin)).toEqual(skin);
    expect(findBuiltIn(skin.id)).toBe(skin);
  }
});

test.each(['', 'nothing', 'sea/nothing', 'constructor', '__proto__/x'])('"%s" is no skin', (id) => {
  expect(findBuiltIn(id)).toBeNull();
});
