import { createMultiTap } from '../composers/multiTap';
import { runCommand } from '../field/commands';
import { upperCase } from '../layouts/keys';
import { letterGridOf } from '../layouts/letterGrid';
import { createDoubleSpace } from './doubleSpace';

// A right-to-left line draws each of these as its twin, so the key sends the twin to get what it shows.
const BRACKETS = '()[]{}<>«»‹›≤≥';

function mirrored(text) {
  const index = text.length === 1 ? BRACKETS.indexOf(text) : -1;
  return index < 0 ? text : BRACKETS[index ^ 1];
}

/** What a key's text becomes in the field. Applied twice, it gives the text back. */
export const asTyped = (text, { rtl }) => (rtl ? mirrored(text) : text);

/** What each keystroke does to the text. Every method is one keystroke, and ends by sending its edits. */
export function createTypist({ clock, session, board, shift, onStroke }) {
  const doubleSpace = createDoubleSpace(clock);
  const multiTap = createMultiTap(clock);

  function interrupt() {
    doubleSpace.interrupt();
    multiTap.interrupt();
  }

  function endStroke() {
    session.field.send();
    interrupt();
    shift.use();
    board.noteKeystroke();
    onStroke();
  }

  const stroke =
    (action) =>
    (...details) => {
      action(...details);
      endStroke();
    };

  const cased = (text, shifted) => (shifted ? upperCase(text, board.definition()) : text);

  /** What lifting a finger would type: a long-press choice, a flick, the next multi-tap letter or the label. */
  function inputFor(key, { shifted, choice, flick }) {
    if (choice) return { text: choice };
    if (!key.cycle) return { text: shifted ? key.shiftedLabel : key.label };
    if (key.flicks[flick]) return { text: cased(key.flicks[flick], shifted) };
    const step = multiTap.peek(key, shifted);
    return { text: cased(key.cycle[step.index], step.shifted), step };
  }

  function character(key, gesture) {
    const { text, step } = inputFor(key, gesture);
    const aimed = key.isLetter && gesture.point && !gesture.choice && !gesture.flick;
    session.composer.type({
      text: asTyped(text, board.geometry()),
      point: aimed ? letterGridOf(board.geometry()).toUnits(gesture.point) : undefined,
      replaces: step?.replaces,
    });
    endStroke();
    if (step) multiTap.record(key, step, text);
    if (text === "'" || text === '’') board.showLetters();
  }

  function space() {
    const { field, composer, traits } = session;
    const { spaceless, period = '.' } = board.definition();
    const endsSentence =
      traits.prose && !spaceless && session.settings.doubleSpacePeriod && doubleSpace.isDue(field);
    if (endsSentence) {
      composer.settle();
      field.replace({ before: 1, text: `${period} `, otherwise: ' ' });
    } else {
      composer.type({ text: ' ' });
    }
    endStroke();
    if (endsSentence) doubleSpace.notePeriod(period);
    else doubleSpace.noteSpace();
    board.showLetters();
  }

  const backspace = stroke(() => {
    const { field, composer } = session;
    if (!doubleSpace.takeBack(field) && !composer.backspace()) field.backspace();
  });

  function endWord() {
    session.composer.endWord();
    session.composer.settle();
  }

  const enter = stroke(() => {
    const { field, composer, traits } = session;
    if (composer.enter()) return;
    endWord();
    if (traits.enter.edit) field.signal(traits.enter.edit);
    else field.commit('\n');
    board.showLetters();
  });

  const settled = (action) =>
    stroke((...details) => {
      session.composer.settle();
      action(session.field, ...details);
    });

  const command = settled((field, name, { select } = {}) =>
    runCommand(field, name, { select, rtl: board.geometry()?.rtl }),
  );

  return {
    character,
    space,
    backspace,
    enter,
    command,
    interrupt,
    interruptTaps: multiTap.interrupt,
    preview: (key, gesture) => inputFor(key, gesture).text,
    pick: stroke((text) => session.composer.pick(text)),
    insert: stroke((text) => {
      endWord();
      session.field.commit(text);
    }),
    replaceLine: settled((field, line, text) =>
      field.hasSelection() ? field.commit(text) : field.replace({ ...line, text }),
    ),
    settle: settled(() => {}),

    arrow(direction) {
      // On 12 keys, the right arrow is how the same key types twice in a row without waiting.
      if (direction === 'right' && multiTap.isRunning()) multiTap.interrupt();
      else command(direction);
    },
  };
}
