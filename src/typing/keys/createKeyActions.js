/** Says what each kind of key does when a finger, or TalkBack, works it. */
export function createKeyActions({ host, session, typist, feedback, switchLanguage }) {
  const { board, shift } = session;

  /** A finger is landing, on whichever key. */
  function land() {
    shift.noteLanding();
    session.field.catchUp();
  }

  function press(key) {
    typist.interruptTaps();
    if (key.kind === 'shift') shift.press();
    else board.pressLayer(key.layer);
  }

  function release(key, how) {
    if (key.kind === 'shift') shift.release(how);
    else board.releaseLayer(how);
  }

  function tapModifier(key) {
    press(key);
    release(key, { cancelled: false });
  }

  const TAPS = {
    character: typist.character,
    space: typist.space,
    backspace: typist.backspace,
    enter: typist.enter,
    arrow: (key) => typist.arrow(key.direction),
    language: switchLanguage,
    shift: tapModifier,
    layer: tapModifier,
  };

  return {
    land,
    press,
    release,
    feedback,
    tap: (key, gesture) => TAPS[key.kind](key, gesture),
    moveCursor: typist.command,
    geometry: board.geometry,
    isShifted: () => shift.state() !== 'off',
    showPicker: () => host.showPicker(),
  };
}
