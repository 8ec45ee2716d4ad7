// Cursor movement and the editing commands of the cursor pad.
import { KeyCode } from '../../../modules/keyboard-host/constants';
import { runsRightToLeft } from '../../../modules/keyboard-host/direction';
import { lineAround } from './line';

const MOVES = {
  left: KeyCode.DPAD_LEFT,
  right: KeyCode.DPAD_RIGHT,
  up: KeyCode.DPAD_UP,
  down: KeyCode.DPAD_DOWN,
  lineStart: KeyCode.MOVE_HOME,
  lineEnd: KeyCode.MOVE_END,
};

const EDITS = {
  selectAll: { op: 'menu', item: 'selectAll' },
  cut: { op: 'menu', item: 'cut' },
  paste: { op: 'menu', item: 'paste' },
  undo: { op: 'key', code: KeyCode.Z, ctrl: true },
  redo: { op: 'key', code: KeyCode.Z, ctrl: true, shift: true },
};

/** Left and right go the way they look: `rtl` is the layout's direction, for a line that has none yet. */
export function runCommand(field, name, { select = false, rtl = false }) {
  if (name === 'copy') return field.signal({ op: 'menu', item: 'copy' });
  if (EDITS[name]) return field.sendBlind(EDITS[name]);
  if (!MOVES[name]) throw new Error(`Unknown command: ${name}`);

  const key = { op: 'key', code: MOVES[name], shift: select };
  if (select || (name !== 'left' && name !== 'right')) return field.sendBlind(key);
  const line = lineAround(field);
  const reversed = runsRightToLeft(line.before + line.after) ?? rtl;
  field.step((name === 'right') !== reversed, key);
}
