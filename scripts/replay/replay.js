import { createTestStorage } from '../../test/createTestServices';
import { LATE_MS, actionName } from './fields';
import { mark } from './markedText';
import { startPhone } from './phone';
import { parseScenario, parseStep } from './scenarioSchema';
import { createStepRunner, listClips } from './steps';

// Opening SQLite costs more than most scenarios, so a finished scenario hands its storage on, emptied.
const idleStorage = [];

async function openStorage() {
  const storage = await createTestStorage();
  // Nothing else opens this file, and locking and journalling it are a large part of a short scenario.
  await storage.connection.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY');
  return storage;
}

async function resultOf(phone) {
  await phone.wait(LATE_MS);
  const { suggestions, shift, language } = phone.keyboard.view.getState();
  return {
    text: mark(phone.simulation.state()),
    suggestions: suggestions.map(({ text }) => text),
    shift,
    language,
    actions: phone.simulation.actions.map(actionName),
    learned: await phone.services.learnedWords.list(),
    clips: (await listClips(phone)).map(({ text }) => text),
  };
}

/**
 * Runs a scenario from a fresh install, and hands the phone to `visit`, which may go on with `phone.run(...steps)`
 * and look with `phone.result()`. `overrides` are those of startPhone.
 */
export async function withPhone(input, visit, overrides) {
  const scenario = parseScenario(input);
  const storage = idleStorage.pop() ?? (await openStorage());
  let phone;
  try {
    phone = await startPhone(scenario, storage, overrides);
    const runStep = createStepRunner(phone);
    phone.result = () => resultOf(phone);
    phone.run = async (...steps) => {
      for (const step of steps) await runStep(parseStep(step));
    };
    for (const step of scenario.steps) await runStep(step);
    return await visit(phone);
  } finally {
    await phone?.stop();
    await storage.reset();
    idleStorage.push(storage);
  }
}

/** Replays one scenario (docs/replay.md) and gives its result. Rejects if the scenario cannot run. */
export const replay = (scenario, overrides) => withPhone(scenario, resultOf, overrides);
