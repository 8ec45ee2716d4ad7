import { spawnSync } from 'node:child_process';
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
