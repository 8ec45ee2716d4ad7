import { act } from '@testing-library/react-native';
import { relative } from 'node:path';
import { bootOnAndroid } from '../../test/bootOnAndroid';
import { touchesOn } from '../../test/keyTouches';

const evaluated = (pattern) =>
  Object.keys(require.cache)
    .map((path) => relative(process.cwd(), path).replaceAll('\\', '/'))
    .filter((path) => pattern.test(path));

const { phone, mount } = bootOnAndroid();

test('a cold start evaluates no screen, pad, other language or inactive skin', async () => {
  expect(evaluated(/vector-icons|toast-message/)).toEqual([]);

  await require('../services').services.ready;
  await mount('Keyboard');
  await act(async () => phone.focus());
  await touchesOn(require('./liveKeyboard').keyboard).type('hi ');
  await act(async () => phone.setEnvironment({ shown: false }));
  expect(phone.text()).toBe('Hi ');

  expect(evaluated(/react-native-reanimated|RainbowLayer/)).toEqual([]);
  expect(evaluated(/^App\.js|^src\/(screens|navigation)\/|@react-navigation|@gorhom/)).toEqual([]);
  expect(evaluated(/^src\/pads\/|^src\/keyboard\/panels\/\w+\/|emojibase|view-shot/)).toEqual([]);
  expect(evaluated(/^src\/typing\/languages\/data\//)).toEqual(['src/typing/languages/data/en.js']);
  expect(evaluated(/composers\/(hangul|telex|japanese|chinese)|wanakana|es-hangul/)).toEqual([]);
  expect(
    evaluated(
      /^assets\/(skins|thumbnails)\/|catalogue\/(pictures\.[a-z-]+|plainDesigns)\.js|fflate|image-meta/,
    ),
  ).toEqual([]);
});
