import { replay } from '../scripts/replay/replay';

/** The marked text that a scenario leaves. Steps that are strings are typed. */
export async function textAfter(scenario, ...steps) {
  return (await resultAfter(scenario, ...steps)).text;
}

export const resultAfter = (scenario, ...steps) =>
  replay({ ...scenario, steps: steps.map((step) => (typeof step === 'string' ? { type: step } : step)) });

export const key = (name, times = 1) => ({ key: name, times });

/** English with the letters as typed, for tests of everything below correction. */
export const UNCORRECTED = { settings: { autoCorrect: false } };
