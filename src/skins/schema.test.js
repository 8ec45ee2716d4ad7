import * as v from 'valibot';

import { formatGradient, formatPattern, parseGradient, parsePattern } from './background';
import { STANDARD } from './catalogue';
import { SkinSchema } from './schema';

const withBackground = (type, value) => ({ background: { type, value, localUri: null } });

test('colours are accepted in either case and kept in lower case', () => {
  const skin = v.parse(SkinSchema, {
    ...STANDARD,
    keyColor: '#AbCdEf',
    ...withBackground('gradient', '90,#FF0000,#00FF00'),
  });
  expect([skin.keyColor, skin.background.value]).toEqual(['#abcdef', '90,#ff0000,#00ff00']);
});

test.each([
  ['keyShape', { keyShape: 9 }],
  ['font', { font: 1.5 }],
  ['opacity', { opacity: 101 }],
  ['popupShape', { popupShape: -1 }],
  ['keyColor', { keyColor: 'red' }],
  ['name', { name: '  ' }],
  ['sound', { sound: undefined }],
  ['createdAt', { createdAt: 'yesterday' }],
  ['background.type', withBackground('hologram', '#000000')],
  ['background.value', withBackground('gradient', '361,#000000,#ffffff')],
  ['background.value', withBackground('gradient', '90,#000000')],
  ['background.value', withBackground('pattern', 'tartan,#000000,#ffffff')],
  ['background.value', withBackground('artwork', 'sea/../../secret')],
])('a bad %s is refused by name: %j', (path, fields) => {
  expect(v.safeParse(SkinSchema, { ...STANDARD, ...fields }).issues.map(v.getDotPath)).toEqual([path]);
});

test('gradients and patterns read back as they were written', () => {
  const gradient = { angle: 135, colors: ['#000000', '#112233', '#ffffff'] };
  const pattern = { name: 'dots', ground: '#000000', ink: '#ffffff' };
  expect(parseGradient(formatGradient(gradient))).toEqual(gradient);
  expect(parsePattern(formatPattern(pattern))).toEqual(pattern);
});
