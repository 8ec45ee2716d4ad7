import { setImmediate as promisesSettled } from 'node:timers/promises';

import { createSimulatedClock } from '../src/typing/simulation/simulatedClock';

export const HOUR = 60 * 60 * 1000;
export const ORDINARY_FIELD = { capture: true };

/** Monday 4 January 2027, 09:05 local time. `pass` lets time go by. */
export function createMondayClock() {
  const clock = createSimulatedClock(new Date(2027, 0, 4, 9, 5).getTime());
  return { ...clock, pass: (milliseconds) => clock.pass(milliseconds, promisesSettled) };
}

export const numbered = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);

export async function copy({ clips }, ...texts) {
  for (const text of texts) await clips.capture({ text, sensitive: false }, ORDINARY_FIELD);
}

export const clipPreviews = async ({ clips }) => (await clips.list()).map(({ preview }) => preview);

export const clipId = async ({ clips }, text) =>
  (await clips.list()).find(({ preview }) => preview === text).id;

export async function pin(services, ...texts) {
  for (const text of texts) await services.clips.pin(await clipId(services, text));
}

export async function addSnippets({ snippets }, bodies, categoryId) {
  const ids = [];
  for (const body of bodies) ids.push((await snippets.save({ title: '', body, categoryId })).id);
  return ids;
}

export const snippetBodies = async ({ snippets }, options) =>
  (await snippets.list(options)).map(({ body }) => body);
