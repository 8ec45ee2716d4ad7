import { TAP_MS, TOUCH_MS, createHands } from './hands';
import { parseMarked } from './markedText';
import { stepName } from './scenarioSchema';
import { createTyper } from './typeText';

/** The clipboard history with whole texts, as the panel lists it. */
export async function listClips({ services: { clips }, locked }) {
  const entries = await clips.list({ locked, limit: -1 });
  return Promise.all(entries.map(async ({ id }) => ({ id, text: await clips.read(id, { locked }) })));
}

/** Gives the function that carries out one parsed step on a phone. */
export function createStepRunner(phone) {
  const hands = createHands(phone);
  const typeText = createTyper(phone, hands);
  const { simulation } = phone;

  function select(start, end) {
    const { length } = simulation.state().text;
    if (Math.max(start, end) > length) throw new Error(`The text has only ${length} units.`);
    simulation.select(Math.min(start, end), Math.max(start, end));
  }

  // These take their own time.
  const gestures = {
    type: (step) => typeText(step.type),
    async key({ key, times }) {
      for (let tap = 0; tap < times; tap += 1) await hands.tap(key);
    },
    tap: ({ tap }) => hands.tap(tap),
    down: ({ down }) => hands.down(down),
    up: ({ up }) => hands.up(up),
    hold: ({ hold, choose }) => hands.hold(hold, choose),
    flick: ({ flick, to }) => hands.flick(flick, to),
    slide: ({ slide }) => hands.slide(slide),
    wait: ({ wait }) => phone.wait(wait),
    async pick({ pick }) {
      phone.keyboard.holdStrip(true);
      await phone.wait(TOUCH_MS);
      phone.keyboard.pick(pick);
      phone.keyboard.holdStrip(false);
      await phone.wait(TAP_MS - TOUCH_MS);
    },
  };

  // These take as long as a tap.
  const events = {
    forget: ({ forget }) => phone.keyboard.forget(forget),
    insert: ({ insert }) => phone.keyboard.insert(insert),
    snippet: async ({ snippet }) =>
      phone.keyboard.insert(await phone.services.snippets.resolve(snippet, { locked: phone.locked })),
    copy: ({ copy, sensitive }) => simulation.copy(copy, sensitive),
    async pin({ pin }) {
      const entry = (await listClips(phone)).find(({ text }) => text === pin);
      if (!entry) throw new Error(`The history has no entry "${pin}".`);
      await phone.services.clips.pin(entry.id);
    },
    cursor: ({ cursor }) => select(cursor, cursor),
    select: (step) => select(...step.select),
    appSets: ({ appSets }) => simulation.setText(parseMarked(appSets)),
    focus: ({ focus }) => phone.focus(focus),
    restart: () => phone.restart(),
  };

  return async function runStep(step) {
    const name = stepName(step);
    if (gestures[name]) return gestures[name](step);
    await events[name](step);
    return phone.wait(TAP_MS);
  };
}
