import { KeyCode } from '../../../modules/keyboard-host/constants';
import { backspaceLength, firstCharacterLength, lastCharacterLength, tailOf } from './characters';
import { createConnection } from './connection';
import { createMirror } from './mirror';

const GUARD_CONTEXT = 16;
const DELETE_KEY = { op: 'key', code: KeyCode.DEL };
const commitEdit = (text) => ({ op: 'commit', text });

/** A field that turns what is typed into capitals still holds the text that was meant. */
function guardEdit(before, then, otherwise) {
  const guard = { op: 'guard', before, then, otherwise };
  const capitals = before.toUpperCase();
  if (capitals === before || capitals.length !== before.length) return guard;
  return { ...guard, otherwise: [{ ...guard, before: capitals }] };
}

function newPart(text, previous) {
  let shared = 0;
  while (shared < previous.length && text[shared] === previous[shared]) shared += 1;
  return text.slice(shared);
}

/** One text field. Each method changes the mirror at once and queues edits, which leave together on send(). */
export function createField({ host, clock, description, traits, readable, onSync }) {
  // A terminal has no text to mirror and no cursor to report, so every deletion there is a key.
  const isTerminal = traits.variant === 'terminal';
  const mirror = createMirror();
  if (!isTerminal) mirror.reset(description.selectionStart, description.selectionEnd);
  const connection = createConnection({ host, clock, mirror, fieldId: description.id, readable, onSync });

  /** A late report leaves the mirror stale, so an edit that relies on it is checked against the real text. */
  function queueGuarded(before, then, otherwise) {
    if (connection.answersReads()) connection.queue(guardEdit(before, then, otherwise));
    else connection.queue(...then);
  }

  function write(op, text) {
    const edit = { op, text };
    const { composing } = mirror;
    if (composing && connection.spanLost) {
      const finish = { op: 'finish' };
      const remove = { op: 'delete', before: composing.length, after: 0 };
      const standing = mirror.before.slice(-composing.length);
      queueGuarded(standing, [finish, remove, edit], [finish, { op, text: newPart(text, composing) }]);
    } else {
      connection.queue(edit);
    }
    mirror.splice(composing.length, 0, text);
    mirror.composing = op === 'compose' ? text : '';
    if (isTerminal) mirror.reset();
  }

  const field = {
    get before() {
      return mirror.before;
    },
    get after() {
      return mirror.after;
    },
    get selected() {
      return mirror.selected;
    },
    get composing() {
      return mirror.composing;
    },
    get known() {
      return mirror.isKnown();
    },
    /** Whether `before` is all the text before the cursor. */
    get reachesStart() {
      return mirror.reachesStart;
    },
    get reachesEnd() {
      return mirror.reachesEnd;
    },

    hasSelection: mirror.hasSelection,
    commit: (text) => write('commit', text),
    compose: (text) => write(text ? 'compose' : 'commit', text),

    finish() {
      if (mirror.composing) connection.queue({ op: 'finish' });
      mirror.composing = '';
    },

    /** `otherwise` is text to commit, or a list of edits, for a field that turns out to hold something else. */
    replace({ before = 0, after = 0, text, otherwise = '' }) {
      field.finish();
      const context = before ? mirror.before.slice(-before) : tailOf(mirror.before, GUARD_CONTEXT);
      const commits = (inserted) => (inserted ? [commitEdit(inserted)] : []);
      const fallback = typeof otherwise === 'string' ? commits(otherwise) : otherwise;
      queueGuarded(context, [{ op: 'delete', before, after }, ...commits(text)], fallback);
      mirror.splice(before, after, text);
    },

    /** Takes back the last `before` units as a backspace would, leaving `text` in their place. */
    erase(before, text = '') {
      field.replace({ before, text, otherwise: [DELETE_KEY] });
    },

    backspace() {
      if (mirror.hasSelection()) {
        // The guard holds only if the selection has gone meanwhile.
        connection.queue(
          connection.answersReads()
            ? { op: 'guard', before: '', then: [DELETE_KEY], otherwise: [commitEdit('')] }
            : DELETE_KEY,
        );
        mirror.splice(0, 0, '');
      } else if (mirror.before) {
        field.erase(backspaceLength(mirror.before));
      } else if (mirror.reachesStart) {
        connection.queue(DELETE_KEY);
      } else {
        field.sendBlind(DELETE_KEY);
      }
    },

    /** Moves one character backwards or forwards. The arrow key does it where the mirror cannot. */
    step(forwards, arrowKey) {
      const units = forwards ? firstCharacterLength(mirror.after) : -lastCharacterLength(mirror.before);
      const atEdge = units === 0 && (forwards ? mirror.reachesEnd : mirror.reachesStart);
      // At the edge an arrow key would move the focus out of the field.
      if (atEdge && !mirror.hasSelection()) return;
      if (units === 0 || mirror.mayBeCut(forwards) || mirror.hasSelection() || !connection.trustsPosition())
        return field.sendBlind(arrowKey);
      const target = mirror.start + units;
      queueGuarded(
        tailOf(mirror.before, GUARD_CONTEXT),
        [{ op: 'select', start: target, end: target }],
        [arrowKey],
      );
      mirror.step(units);
    },

    /** Queues an edit whose outcome only the app knows. */
    sendBlind(edit) {
      field.finish();
      connection.queue(edit);
      mirror.reset();
    },

    /** Queues an edit that leaves the text alone, unless the app then reports otherwise. */
    signal: connection.queue,
    send: connection.send,
    read: connection.read,
    catchUp: connection.catchUp,
    report: isTerminal ? () => {} : connection.report,
    restart: isTerminal ? () => {} : connection.restart,
    close: connection.close,
  };
  return field;
}
