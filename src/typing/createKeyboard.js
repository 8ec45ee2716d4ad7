import { createSession } from './createSession';
import { createView } from './createView';
import { LONGEST_LINE, readLine } from './field/line';
import { createKeyActions } from './keys/createKeyActions';
import { createTypist } from './keys/createTypist';
import { createTouches } from './touch/createTouches';
import { startRepeat } from './touch/repeat';

/**
 * The typing engine. A touch travels one way: touches → key actions → composer → field → host.
 * Edits leave first; suggestions and drawing follow in publish().
 */
export function createKeyboard({ host, clock, services, feedback = () => {} }) {
  const session = createSession({ host, clock, services, onSync, onRefresh: resuggest });
  const { board, shift } = session;
  const display = createView(session);
  const typist = createTypist({ clock, session, board, shift, onStroke });
  const keys = createKeyActions({ host, session, typist, feedback, switchLanguage });
  const touches = createTouches({ clock, keys, onChange: publish });
  const repeats = new Set();

  function popupFor(finger) {
    return session.settings.popup && session.privacy.popups ? typist.preview(finger.key, finger) : null;
  }

  function publish() {
    display.showPresses(touches.presses(popupFor));
    display.publish();
  }

  const published =
    (action) =>
    (...details) => {
      action(...details);
      publish();
    };

  function resuggest() {
    display.outdateSuggestions();
    publish();
  }

  function onStroke() {
    display.outdateSuggestions();
    display.show({ typing: true });
  }

  function onSync(changed) {
    if (changed) {
      session.settle();
      typist.interrupt();
      shift.recompute();
      touches.reviewShift();
    }
    resuggest();
  }

  function switchLanguage() {
    services.settings.update({ language: board.nextLanguage() });
  }

  function reconfigure(environment) {
    const { composer } = session;
    session.configure(environment);
    if (session.composer !== composer) typist.interrupt();
    resuggest();
  }

  function onField({ field }, environment) {
    if (session.focus(field, environment)) {
      typist.interrupt();
      display.holdStrip(false);
      display.show({ typing: false });
    }
    resuggest();
  }

  function putAway() {
    touches.cancelAll();
    repeats.forEach((stop) => stop());
    session.settle();
    typist.interrupt();
    board.showLetters();
    display.holdStrip(false);
    // Timers stop while the keyboard is hidden, so a delayed save would never happen.
    services.learnedWords.flush();
  }

  function onEnvironment(environment) {
    const wasShown = session.environment.shown;
    if (wasShown && !environment.shown) putAway();
    if (!wasShown && environment.shown) services.clips.purge();
    reconfigure(environment);
  }

  function onCopy(copy) {
    services.clips.capture(copy, session.privacy);
    display.show({ typing: false });
  }

  async function currentLine() {
    const { field, privacy } = session;
    if (!privacy.read) return null;
    typist.settle();
    const line = await readLine(field);
    if (!line) services.notices.post(`This line is longer than ${LONGEST_LINE} characters.`);
    return field === session.field ? line : null;
  }

  const hostListeners = [
    host.addListener('field', (event) => onField(event)),
    host.addListener(
      'selection',
      (report) => report.fieldId === session.description.id && session.field.report(report),
    ),
    host.addListener('environment', onEnvironment),
    host.addListener('copy', onCopy),
  ];
  const unsubscribers = [services.settings, services.premium, services.languages].map(({ store }) =>
    store.subscribe(() => reconfigure()),
  );
  const initial = host.getState();
  onField(initial, initial.environment);
  if (initial.environment.shown) services.clips.purge();

  return {
    view: display.view,
    presses: display.presses,
    feedback,

    touchDown: touches.down,
    touchMove: touches.move,
    touchUp: touches.up,
    touchCancel: touches.cancel,
    activate: published((key, choice) => {
      keys.tap(key, { shifted: keys.isShifted(), choice });
      feedback();
    }),

    pick: published(typist.pick),
    holdStrip: published((held) => {
      if (held) session.field.catchUp();
      display.holdStrip(held);
    }),
    forget(text) {
      session.composer.forget(text);
      resuggest();
    },

    insert: published((text) => text && typist.insert(text)),
    press: published((kind) => keys.tap({ kind })),
    command: published(typist.command),

    startRepeat(action) {
      const stopTimer = startRepeat(clock, action);
      const stop = () => {
        stopTimer();
        repeats.delete(stop);
      };
      repeats.add(stop);
      return stop;
    },

    readLine: async () => (await currentLine())?.text ?? null,

    async transformLine(transform) {
      const line = await currentLine();
      if (!line?.text) return false;
      typist.replaceLine(line, transform(line.text));
      publish();
      return true;
    },

    async commitImage(uri) {
      if (!session.description.acceptsImages) return false;
      typist.settle();
      return host.commitImage(session.description.id, uri);
    },

    resize(width) {
      if (width === session.width) return;
      session.width = width;
      reconfigure();
    },

    dispose() {
      putAway();
      session.field.close();
      hostListeners.forEach((listener) => listener.remove());
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
