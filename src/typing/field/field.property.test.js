import * as fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { mark } from '../../../scripts/replay/markedText';
import { withPhone } from '../../../scripts/replay/replay';
import { InputType } from '../../../modules/keyboard-host/constants';
import { SAMPLE_REQUEST } from '../layouts/sampleGeometry';
import { createSimulatedClock } from '../simulation/simulatedClock';
import { createSimulatedHost } from '../simulation/simulatedHost';
import { createField } from './createField';
import { traitsOf } from './fieldTraits';

const RUNS = { seed: 3, numRuns: 250 };
const SETTLED_MS = 2500;

/** The plain model: a list of characters with a selection. */
function createModel(text) {
  const characters = [...splitGraphemes(text)];
  let [start, end] = [characters.length, characters.length];
  const offset = (index) => characters.slice(0, index).join('').length;
  const place = (from, to = from) => ([start, end] = [from, to]);
  return {
    type(character) {
      characters.splice(start, end - start, character);
      place(start + 1);
    },
    backspace() {
      const from = start === end ? Math.max(0, start - 1) : start;
      characters.splice(from, end - from);
      place(from);
    },
    step: (by) =>
      place(start < end ? (by < 0 ? start : end) : Math.max(0, Math.min(characters.length, start + by))),
    select(picks) {
      place(...picks.map((pick) => pick % (characters.length + 1)).sort((a, b) => a - b));
      return [offset(start), offset(end)];
    },
    marked: () => mark({ text: characters.join(''), start: offset(start), end: offset(end) }),
  };
}

const emoji = fc.constantFrom('👍🏿', '👨‍👩‍👧', '𝓐', '❤️');
const initialText = fc
  .array(fc.oneof(emoji, fc.constantFrom(...'ab \n')), { maxLength: 8 })
  .map((all) => all.join(''));
const picks = fc.array(fc.nat(), { minLength: 1, maxLength: 2 });

/** An app that delays each report by its own time and merges some. */
const lateApp = fc
  .tuple(fc.infiniteStream(fc.integer({ min: 0, max: 700 })), fc.infiniteStream(fc.boolean()), fc.nat(4))
  .map(([delays, drops, kind]) => ({
    reportDelay: () => delays.next().value,
    dropsReport: () => drops.next().value,
    unreadable: kind === 0,
  }));

const roll = fc.array(fc.constantFrom('a', 'b', 'm', 'space', 'backspace', 'enter'), {
  minLength: 1,
  maxLength: 4,
});
const touchAction = fc.oneof(
  {
    weight: 5,
    arbitrary: roll.chain((keys) =>
      fc.record({ keys: fc.constant(keys), lifts: fc.shuffledSubarray(keys, { minLength: keys.length }) }),
    ),
  },
  fc.record({ emoji }),
  fc.record({ picks }),
  fc.record({ pause: fc.nat(1200) }),
);

test('overlapping touches, cursor moves and late reports give the text of the plain model', async () => {
  const actions = fc.array(touchAction, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(initialText, actions, lateApp, async (text, script, app) => {
    const model = createModel(text);
    const scenario = {
      field: { text: `${text}‸` },
      settings: { autoCorrect: false, doubleSpacePeriod: false },
    };
    async function play(phone) {
      for (const action of script) {
        for (const name of action.keys ?? []) {
          if (name === 'backspace') model.backspace();
          else model.type({ space: ' ', enter: '\n' }[name] ?? name);
        }
        if (action.keys)
          await phone.run(...action.keys.map((down) => ({ down })), ...action.lifts.map((up) => ({ up })));
        if (action.emoji) model.type(action.emoji);
        if (action.emoji) await phone.run({ insert: action.emoji });
        if (action.picks) await phone.run({ select: model.select(action.picks) });
        // Without reads, a report is the only way to hear of a move.
        if (action.picks && app.unreadable) await phone.wait(SETTLED_MS);
        if (action.pause) await phone.wait(action.pause);
      }
      return (await phone.result()).text;
    }
    expect(await withPhone(scenario, play, { app })).toBe(model.marked());
  });
  await fc.assert(property, RUNS);
});

const fieldAction = fc.oneof(
  fc.record({ commit: fc.oneof(emoji, fc.constantFrom('a', 'b', ' ', 'long '.repeat(150))) }),
  fc.record({ compose: fc.constantFrom('k', 'か', '') }),
  fc.record({ backspace: fc.constant(true) }),
  fc.record({ step: fc.boolean() }),
  fc.record({ picks }),
  fc.record({ appSets: initialText }),
  fc.record({ restart: fc.constant(true) }),
);

test('the mirror agrees with the field once reports settle, whatever came before', async () => {
  const actions = fc.array(fc.tuple(fieldAction, fc.nat(500)), { maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(actions, lateApp, fc.boolean(), async (script, app, rewrites) => {
    const clock = createSimulatedClock(0);
    const { host, simulation } = createSimulatedHost({ clock, environment: SAMPLE_REQUEST.environment });
    const rewrite = rewrites ? (text) => text.toUpperCase() : undefined;
    simulation.focus(
      { inputType: InputType.CLASS_TEXT, imeOptions: 0 },
      {},
      { ...app, unreadable: false, rewrite },
    );
    const description = host.getState().field;
    const onSync = (changed) => changed && field.finish() + field.send();
    const field = createField({
      host,
      clock,
      description,
      traits: traitsOf(description),
      readable: true,
      onSync,
    });
    host.addListener('selection', field.report);
    host.addListener('field', (event) => field.restart(event.field.selectionStart, event.field.selectionEnd));
    const wait = (ms) => clock.pass(ms, () => new Promise(setImmediate));
    await field.read();

    for (const [action, pause] of script) {
      if (action.commit) field.commit(action.commit);
      if ('compose' in action) field.compose(action.compose);
      if (action.backspace || 'step' in action) field.finish();
      if (action.backspace) field.backspace();
      if ('step' in action) field.step(action.step, { op: 'key', code: action.step ? 22 : 21 });
      field.send();
      if (action.picks) simulation.select(...createModel(simulation.state().text).select(action.picks));
      if ('appSets' in action) simulation.setText({ text: action.appSets });
      if (action.restart) simulation.restart();
      await wait(pause);
    }
    await wait(SETTLED_MS);

    const { text, start, end } = simulation.state();
    expect(text.slice(0, start).endsWith(field.before) && text.slice(end).startsWith(field.after)).toBe(true);
    expect(field.before.length).toBeGreaterThanOrEqual(Math.min(start, 48));
    expect(field.before.length).toBeLessThanOrEqual(1024);
    expect(field.hasSelection()).toBe(start !== end);
  });
  await fc.assert(property, RUNS);
});
