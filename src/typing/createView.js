import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

const NONE = [];

const sameList = (a, b) => a.length === b.length && a.every((item, index) => shallow(item, b[index]));

/**
 * What the surface draws, in two stores: `presses` changes with every finger, and `view` seldom does.
 * Neither wakes its listeners unless something has really changed.
 */
export function createView(session) {
  const view = createStore(() => ({ suggestions: NONE, typing: false }));
  const presses = createStore(() => ({ presses: NONE }));
  let stripHeld = false;
  let suggestionsStale = false;

  function show(changes) {
    const state = view.getState();
    if (Object.keys(changes).some((name) => changes[name] !== state[name])) view.setState(changes);
  }

  function currentSuggestions() {
    const shown = view.getState().suggestions;
    if (!suggestionsStale || stripHeld) return shown;
    suggestionsStale = false;
    const fresh = session.environment.shown && session.width ? session.composer.suggest() : NONE;
    return sameList(fresh, shown) ? shown : fresh;
  }

  return {
    view,
    presses,
    show,

    publish() {
      const { board, description } = session;
      const shift = session.shift.state();
      // The strip shows its words with the capitals that a pick would give them.
      if (shift !== view.getState().shift) suggestionsStale = true;
      show({
        geometry: board.geometry(),
        language: board.language(),
        shift,
        suggestions: currentSuggestions(),
        candidates: session.composer.candidates,
        canForget: session.composer.canForget,
        environment: session.environment,
        privacy: session.privacy,
        fieldId: description.id,
        acceptsImages: Boolean(description.acceptsImages),
      });
    },

    showPresses(current) {
      if (!sameList(current, presses.getState().presses)) presses.setState({ presses: current });
    },

    outdateSuggestions() {
      suggestionsStale = true;
    },

    holdStrip(held) {
      stripHeld = held;
    },
  };
}
