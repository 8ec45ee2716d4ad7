import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { APPS, CAPS, FIELD_TYPES, FLAGS } from '../scripts/replay/fields';
import { withPhone } from '../scripts/replay/replay';
import { LANGUAGES } from '../src/typing/languages';
import { collectNotices } from './createTestServices';

const ACTIONS = 100000;
const WARM_UP = 40000;
const MOST_GROWTH = 4 * 2 ** 20;
const COMMANDS = 'left right up down lineStart lineEnd selectAll cut copy paste undo redo'.split(' ');
// The field's text is the app's memory, not the keyboard's.
const LONGEST_TEXT = 3000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function liveBytes() {
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

function createDice(seed) {
  let state = seed;
  const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
  return { below, oneOf: (items) => items[below(items.length)] };
}

/** Everything that a user, an app or the system can do to the keyboard, each with how often it happens. */
function actionsOn(phone, { below, oneOf }) {
  const view = () => phone.keyboard.view.getState();
  const point = () => [below(view().geometry.width + 40) - 20, below(view().geometry.height + 80) - 60];
  const offset = () => below(phone.simulation.state().text.length + 1);
  const suggestion = () => oneOf(view().suggestions)?.text ?? 'word';
  const anyLayout = (code) => ({ code, layout: oneOf(Object.keys(LANGUAGES[code].layouts)) });
  const anyField = () => ({
    text: oneOf(['‸', 'Some «old» text', 'שלום ‸👩‍👩‍👧']),
    type: below(2) ? 'text' : oneOf(Object.keys(FIELD_TYPES)),
    caps: oneOf(Object.keys(CAPS)),
    flags: below(4) ? [] : [oneOf(Object.keys(FLAGS))],
    app: oneOf(Object.keys(APPS)),
  });
  const tap = (id, [x, y]) => [phone.keyboard.touchDown(id, x, y), phone.keyboard.touchUp(id, x, y)];

  return [
    [400, () => tap(below(3), point())],
    [60, () => phone.keyboard.touchDown(below(3), ...point())],
    [60, () => phone.keyboard.touchMove(below(3), ...point())],
    [60, () => phone.keyboard.touchUp(below(3), ...point())],
    [10, () => phone.keyboard.touchCancel(below(3))],
    [120, () => phone.wait(below(500))],
    [20, () => phone.keyboard.pick(suggestion())],
    [2, () => phone.keyboard.forget(suggestion())],
    [20, () => phone.keyboard.press(oneOf(['backspace', 'space', 'enter']))],
    [10, () => phone.keyboard.insert(oneOf(['👍🏿', '(^_^)', '\n']))],
    [10, () => phone.keyboard.command(oneOf(COMMANDS), { select: below(2) === 0 })],
    [2, () => phone.keyboard.transformLine((line) => line.toUpperCase())],
    [2, () => phone.run({ snippet: '{date} {clipboard}' })],
    [4, () => phone.run({ copy: `clip ${below(50)}`, sensitive: below(4) === 0 })],
    [10, () => phone.simulation.select(...[offset(), offset()].sort((a, b) => a - b))],
    [4, () => phone.simulation.restart()],
    [4, () => phone.run({ appSets: '‸' })],
    [8, () => phone.run({ focus: anyField() })],
    [2, () => phone.simulation.setEnvironment({ locked: below(4) === 0 })],
    [2, () => phone.keyboard.resize(oneOf([360, 412, 915]))],
    [2, () => phone.services.premium.setPremium(below(2) === 0)],
    [2, () => phone.services.settings.update({ numberRow: below(2) === 0, arrowRow: below(2) === 0 })],
    [
      4,
      () => {
        const codes = [oneOf(['en', 'ja', 'ko', 'vi', 'zh-Hans', 'zh-Hant']), oneOf(Object.keys(LANGUAGES))];
        return phone.services.languages.replaceAll([...new Set(codes)].map(anyLayout));
      },
    ],
  ].flatMap(([weight, action]) => Array(weight / 2).fill(action));
}

test('100,000 random actions across fields, languages and panels raise nothing and keep memory flat', async () => {
  await withPhone({}, async (phone) => {
    const notices = collectNotices(phone.services);
    const dice = createDice(9);
    const actions = actionsOn(phone, dice);
    let warmBytes;
    for (let count = 0; count < ACTIONS; count += 1) {
      if (count === WARM_UP) warmBytes = liveBytes();
      if (phone.simulation.state().text.length > LONGEST_TEXT) await phone.run({ appSets: '‸' });
      await dice.oneOf(actions)();
    }
    // A composer that throws is caught, and shows only as a notice.
    expect(notices).toEqual([]);
    expect(liveBytes() - warmBytes).toBeLessThan(MOST_GROWTH);
  });
}, 600000);
