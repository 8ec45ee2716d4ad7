import { listBuiltIn } from '../src/skins/catalogue';
import { startKeyboard } from './releaseBundle';
import { buildBundle } from './releaseBundle/buildBundle';

const COLD_EXPORT_MS = 15 * 60 * 1000;
const MIDDLE_OF_G = [0.5, 0.45];
// Text that only those libraries hold.
const REANIMATED = '__reanimatedModuleProxy';
const SECOND_RENDERER = 'supportsMutation';

let bundle;
beforeAll(async () => {
  bundle = await buildBundle();
}, COLD_EXPORT_MS);

const holds = (modules, text) => modules.some((code) => code.includes(text));
const canvases = (views) => views().filter(({ name }) => name === 'SkiaPictureView');
const idsOf = (views) => new Set(canvases(views).map(({ props }) => Number(props.nativeID)));

test('a cold start draws keys that type, with no timer, font, dictionary or database', async () => {
  const { phone, errors, pictures, resources, views, tap } = await startKeyboard(bundle);
  await tap(...MIDDLE_OF_G);
  expect(errors).toEqual([]);
  expect(phone.text()).toBe('G');
  expect(idsOf(views).size).toBe(2);
  expect(new Set(pictures)).toEqual(idsOf(views));
  // Skia looks a bundled font up by its resource name.
  expect(resources).toEqual([expect.stringMatching(/^\w+_roboto_500medium$/)]);
});

test('it evaluates neither Reanimated nor Skia’s React renderer', async () => {
  const { evaluated, run } = await startKeyboard(bundle);
  await run();
  for (const library of [REANIMATED, SECOND_RENDERER]) {
    expect(bundle.includes(library)).toBe(true);
    expect(holds(evaluated, library)).toBe(false);
  }
});

test.each([
  ['rgb', 3],
  ['frosted', 2],
  ['clear', 2],
])('a stored %s skin draws its layers and its tap effect', async (keyStyle, layers) => {
  const skin = listBuiltIn().find(
    (each) => each.keyStyle === keyStyle && !each.premium && each.tapEffect !== 'none',
  );
  const { phone, errors, evaluated, pictures, views, run, tap } = await startKeyboard(bundle, {
    'settings.activeSkinId': skin.id,
  });
  await run();
  await tap(...MIDDLE_OF_G);
  const drawn = pictures.length;
  await run();
  expect(errors).toEqual([]);
  expect(phone.text()).toBe('G');
  expect(idsOf(views).size).toBe(layers);
  expect(new Set(pictures)).toEqual(idsOf(views));
  expect(pictures.length).toBeGreaterThan(drawn);
  expect(holds(evaluated, REANIMATED)).toBe(keyStyle === 'rgb');
});
