import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { BackgroundSchema, SkinSchema } from '../../skins/schema';
import { createStoredValues } from '../settings/createStoredValues';

// A drag on the colour wheel changes the draft on every frame.
const STORE_AFTER_MS = 400;

const FIELDS = {
  draft: {
    label: 'your unsaved skin',
    initial: null,
    schema: v.nullable(
      v.object({
        skin: v.object({ ...SkinSchema.entries, name: v.string() }),
        edited: v.boolean(),
        tried: v.record(v.string(), BackgroundSchema),
      }),
    ),
  },
};

/**
 * The skin in the editor, kept through a restart: `{ skin, edited, tried }` or null.
 * `tried` is the last background of each type, so that looking at another type loses nothing.
 */
export function createDraft(storage) {
  const { clock } = storage;
  const stored = createStoredValues(storage, 'skins', FIELDS);
  const store = createStore(() => ({ draft: null }));
  let timer;

  const current = () => store.getState().draft;

  // An untouched draft holds no work, and would only keep its media alive unseen.
  function restore() {
    const { draft } = stored.store.getState();
    if (draft?.edited) store.setState({ draft });
  }

  function flush() {
    clock.clearTimeout(timer);
    return stored.update({ draft: current() });
  }

  function replace(draft) {
    store.setState({ draft });
    return flush();
  }

  function change(patch) {
    if (!current()) return;
    const { skin, tried } = current();
    store.setState({
      draft: {
        skin: { ...skin, ...patch },
        edited: true,
        tried: { ...tried, [skin.background.type]: skin.background },
      },
    });
    clock.clearTimeout(timer);
    timer = clock.setTimeout(flush, STORE_AFTER_MS);
  }

  /** While the stored draft is unreadable, any file may belong to it. */
  function mayUse(name) {
    if (!stored.isKnown('draft')) return true;
    if (!current()) return false;
    const { background } = current().skin;
    return Object.values({ ...current().tried, [background.type]: background }).some(
      ({ localUri }) => localUri === name,
    );
  }

  return {
    store,
    ready: stored.ready.then(restore),
    current,
    start: (skin, { edited = false } = {}) => replace({ skin, edited, tried: {} }),
    end: () => replace(null),
    change,
    flush,
    mayUse,
  };
}
