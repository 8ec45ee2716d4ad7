import { openComposer } from './composers/openComposer';
import { createField } from './field/createField';
import { NO_FIELD, traitsOf } from './field/fieldTraits';
import { privacyOf } from './field/privacy';
import { wantsCapital } from './keys/capitals';
import { createShift } from './keys/shift';
import { QWERTY } from './languages/rows';
import { createBoard } from './layouts/createBoard';
import { letterGridOf } from './layouts/letterGrid';

/**
 * What the keyboard is typing into, and with what: the field, its privacy, the settings, the board and the composer.
 * onSync(changed) follows each new sight of the field, and onRefresh a composer's wish to suggest again.
 */
export function createSession({ host, clock, services, onSync, onRefresh }) {
  const session = {
    width: 0,
    description: NO_FIELD,
    traits: traitsOf(NO_FIELD),
    field: null,
    composer: null,
  };
  const board = createBoard(session);
  const shift = createShift({ clock, isAutomatic });
  let composerDefinition = null;

  function isAutomatic() {
    const { caseless, shifted, spaceless } = board.definition();
    const hasCapitals = !caseless && !shifted && !spaceless;
    return session.settings.autoCap && hasCapitals && wantsCapital(session.traits.capitals, session.field);
  }

  function policy() {
    const { traits, settings, privacy } = session;
    const suggest = traits.suggests && settings.suggestions;
    return {
      suggest,
      correct: suggest && traits.corrects && settings.autoCorrect,
      learn: suggest && privacy.learn,
      personal: privacy.personal,
    };
  }

  /** A field of capitals arms shift anew for every letter, which to a whole word is the same as a lock. */
  function shiftForWords() {
    const state = shift.state();
    return state === 'once' && session.traits.capitals === 'characters' && isAutomatic() ? 'locked' : state;
  }

  function settle() {
    session.composer?.settle();
    session.field?.send();
  }

  /** Latin keys spell an email address as they are, where Telex, romaji or Pinyin would rewrite it. */
  function composes({ rows }) {
    const { traits } = session;
    return traits.composes && !(traits.variant === 'email' && rows?.[0] === QWERTY[0]);
  }

  function openComposerForBoard() {
    composerDefinition = board.definition();
    session.composer = openComposer(composes(composerDefinition) ? composerDefinition.composer : null, {
      field: session.field,
      clock,
      dictionaries: services.dictionaries,
      learnedWords: services.learnedWords,
      notices: services.notices,
      policy,
      shift: shiftForWords,
      letterKeys: () => (session.width ? letterGridOf(board.letterGeometry()).letterKeys : []),
      refresh: onRefresh,
    });
  }

  /** Takes up the current settings, languages and environment. */
  function configure(environment = session.environment) {
    session.environment = environment;
    session.privacy = privacyOf(session.traits, environment);
    session.settings = services.premium.effectiveSettings(services.settings.store.getState());
    session.languages = services.languages.store.getState().enabled;
    board.update();
    if (session.composer && board.definition() !== composerDefinition) {
      settle();
      shift.reset();
      board.showLetters();
      openComposerForBoard();
    }
    if (environment.shown) session.composer?.prepare();
  }

  function openField(description, environment = session.environment) {
    settle();
    session.field?.close();
    Object.assign(session, { description, traits: traitsOf(description), composer: null });
    configure(environment);
    const { traits, privacy } = session;
    session.field = createField({ host, clock, description, traits, readable: privacy.read, onSync });
    shift.reset();
    board.showLetters();
    openComposerForBoard();
    if (environment.shown) session.composer.prepare();
    if (privacy.read) session.field.read();
  }

  /** Returns whether another field has the focus now, rather than the same one restarted. */
  function focus(next, environment) {
    const description = next ?? NO_FIELD;
    const same = ['id', 'inputType', 'imeOptions', 'actionLabel'].every(
      (name) => description[name] === session.description[name],
    );
    if (same && session.field) {
      session.description = description;
      session.field.restart(description.selectionStart, description.selectionEnd);
      return false;
    }
    openField(description, environment);
    return true;
  }

  return Object.assign(session, { board, shift, configure, focus, settle });
}
