import { startPhone } from '../scripts/replay/phone';
import { parseScenario, parseStep } from '../scripts/replay/scenarioSchema';
import { createStepRunner } from '../scripts/replay/steps';
import { collectNotices, createTestStorage } from './createTestServices';

const LETTERS = 'qzxvmarker';
const DIGITS = '7391864205';
const LOGS = ['log', 'info', 'warn', 'error', 'debug'];

/** Types and copies the marker in a field, goes on elsewhere, and gives all that was stored, announced or logged. */
async function tracesOf(field, marker, { copy = { copy: marker }, ...scenario } = {}) {
  const logs = LOGS.map((name) => jest.spyOn(console, name));
  const storage = await createTestStorage();
  const phone = await startPhone(parseScenario({ field, ...scenario }), storage);
  const notices = collectNotices(phone.services);
  const runStep = createStepRunner(phone);
  const gap = marker === DIGITS ? '' : ' ';
  const steps = [
    { type: marker + gap + marker },
    { key: 'enter' },
    { type: marker },
    ...(copy ? [copy] : []),
    { focus: {} },
    { type: ' after ' },
    { restart: true },
    { wait: 60000 },
  ];
  for (const step of steps) await runStep(parseStep(step));
  await phone.stop();

  const logged = logs.flatMap((log) => log.mock.calls);
  logs.forEach((log) => log.mockRestore());
  return (
    storage.connection.kill().toString('latin1') +
    JSON.stringify([[...storage.keyValue.items], notices, logged])
  );
}

test('an ordinary field leaves its words and its copies in storage, so the search can see them', async () => {
  const traces = await tracesOf({}, LETTERS, { copy: { copy: DIGITS } });
  expect(traces).toContain(LETTERS);
  expect(traces).toContain(DIGITS);
});

test.each([
  [{ type: 'password' }, LETTERS],
  [{ type: 'visiblePassword' }, LETTERS],
  [{ type: 'webPassword' }, LETTERS],
  [{ type: 'pin' }, DIGITS],
  [{ flags: ['incognito'] }, LETTERS],
  [{ flags: ['incognito'], app: 'late' }, LETTERS],
  [{ flags: ['incognito'], type: 'url' }, LETTERS],
])('what is typed and copied in %j is neither stored nor logged', async (field, marker) => {
  expect(await tracesOf(field, marker)).not.toContain(marker);
});

test.each([{ type: 'email' }, { type: 'url' }, { type: 'terminal' }, { flags: ['noSuggestions'] }])(
  'what is typed in %j, and copied as sensitive, is neither stored nor logged',
  async (field) => {
    expect(await tracesOf(field, LETTERS, { copy: { copy: LETTERS, sensitive: true } })).not.toContain(
      LETTERS,
    );
  },
);

test('what is typed on a locked phone is not stored', async () => {
  expect(await tracesOf({}, LETTERS, { copy: null, locked: true })).not.toContain(LETTERS);
});
