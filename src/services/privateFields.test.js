import { startPhone } from '../../scripts/replay/phone';
import { parseScenario, parseStep } from '../../scripts/replay/scenarioSchema';
import { createStepRunner } from '../../scripts/replay/steps';
import { collectNotices, createTestStorage } from '../../test/createTestServices';

const LOG_LEVELS = ['log', 'info', 'warn', 'error', 'debug'];

/** Everything that is stored, shown as a notice or logged after typing and copying in this field. */
async function tracesAfterUsing(field, typed) {
  const logs = LOG_LEVELS.map((level) => jest.spyOn(console, level));
  const storage = await createTestStorage();
  const phone = await startPhone(parseScenario({ field, steps: [] }), storage);
  const notices = collectNotices(phone.services);
  const run = createStepRunner(phone);
  const steps = [
    { type: typed },
    { copy: 'copied-marker' },
    { focus: {} },
    { restart: true },
    { wait: 60000 },
  ];
  for (const step of steps) await run(parseStep(step));
  await phone.stop();

  const logged = logs.flatMap((log) => log.mock.calls);
  return storage.connection.kill() + JSON.stringify([[...storage.keyValue.items], notices, logged]);
}

afterEach(() => jest.restoreAllMocks());

test('an ordinary field leaves both traces, so the search can see them', async () => {
  const traces = await tracesAfterUsing({}, 'marker marker ');
  expect(traces).toContain('enmarker');
  expect(traces).toContain('copied-marker');
});

test.each([
  [{ type: 'password' }, 'marker marker '],
  [{ type: 'visiblePassword' }, 'marker marker '],
  [{ type: 'webPassword' }, 'marker marker '],
  [{ type: 'pin' }, '90817263'],
  [{ flags: ['incognito'] }, 'marker marker '],
  [{ type: 'url', flags: ['incognito'] }, 'marker marker '],
])('nothing typed or copied in %j is stored or logged', async (field, typed) => {
  expect(/marker|90817263/i.test(await tracesAfterUsing(field, typed))).toBe(false);
});
