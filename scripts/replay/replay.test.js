import { spawnSync } from 'node:child_process';
import { key, textAfter } from '../../test/typing';
import { replay } from './replay';

test('the command answers every line, with an error for each that cannot run', () => {
  const lines = ['\ufeff{"steps":[{"type":"Hi, 5"}]}', '', '{not json', '{"field":{"text":"a«b»"}}'];
  const { stdout, status } = spawnSync(
    process.execPath,
    [`${__dirname}/../run-bundled.js`, `${__dirname}/cli.js`],
    {
      input: lines.join('\r\n'),
      encoding: 'utf8',
    },
  );
  expect(status).toBe(0);
  expect(stdout.trimEnd().split('\n').map(JSON.parse)).toMatchObject([
    { text: 'Hi, 5‸', shift: 'off', language: 'en', actions: [], clips: [] },
    { error: expect.stringContaining('JSON') },
    { text: 'a«b»' },
  ]);
});

test.each([
  [{ steps: [{ jump: 1 }] }, 'steps.0: is not a known step'],
  [{ steps: [{ key: 'f13' }] }, 'No key "f13" is showing.'],
  [{ steps: [{ type: '☃' }] }, 'No key types "☃".'],
  [{ steps: [{ up: 'a' }] }, 'No finger is down on "a".'],
  [{ steps: [{ hold: 'e', choose: 'ж' }] }, 'does not offer "ж"'],
  [{ steps: [{ cursor: 1 }] }, 'only 0 units'],
  [{ field: { type: 'colour' } }, 'field.type'],
  [{ field: { text: 'no mark' } }, 'needs a ‸'],
  [{ languages: ['tlh'] }, 'tlh'],
  [{ settings: { vibration: 9 } }, 'vibration'],
])('%j is refused with its cause', async (scenario, cause) => {
  await expect(replay(scenario)).rejects.toThrow(cause);
});

test('a scenario leaves nothing for the next', async () => {
  await replay({
    premium: true,
    languages: ['en', 'de'],
    steps: [{ type: 'quixl ' }, { copy: 'x' }, { key: 'language' }],
  });
  expect(await replay({})).toMatchObject({ text: '‸', language: 'en', learned: [], clips: [] });
});

test('a key names the finger that landed on it by a point', async () => {
  expect(await textAfter({}, { down: [0.5, 0.5] }, { up: 'q' })).toBe('q‸');
});

test('typing on 12 keys does not join a cycle that another step began', async () => {
  expect(await textAfter({ layouts: { en: '12key' } }, key('abc'), 'a')).toBe('aa‸');
});

test('a date without a time is local midnight', async () => {
  expect(await textAfter({ now: '2027-01-05' }, { snippet: '{weekday} {time}' })).toBe('Tuesday 00:00‸');
});

test('reports that a restart cut off do not hold up later ones', async () => {
  const field = { app: 'late', type: 'password' };
  const steps = ['abc', { restart: true }, { select: [0, 2] }, { wait: 500 }, key('backspace')];
  expect(await textAfter({ field }, ...steps)).toBe('‸c');
});
