import * as v from 'valibot';
import { countCharacters } from '../characters';
import { createTextList } from '../database/createTextList';
import { describeFailure } from '../database/failures';

export const MAX_KAOMOJI_LENGTH = 40;

const TABLE = { table: 'kaomoji_favorites', column: 'kaomoji', timeColumn: 'added_at' };

const kaomojiSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Type or paste a kaomoji.'),
  v.regex(/^[^\0\n\r]*$/, 'A kaomoji is one line of text.'),
  v.check(
    (text) => countCharacters(text) <= MAX_KAOMOJI_LENGTH,
    `Keep it to ${MAX_KAOMOJI_LENGTH} characters. Longer texts can be snippets.`,
  ),
);

/** Changes resolve to `{ ok }`, with a `message` for the user when they were refused or failed. */
export function createKaomojiFavorites(storage) {
  const { store, ready, reload, put, remove } = createTextList(storage, TABLE);

  const outcomeOf = (change, action) =>
    change.then(
      () => ({ ok: true }),
      (error) => ({ ok: false, message: describeFailure(action, error) }),
    );

  return {
    store,
    ready,
    reload,

    /** Adding a favorite again moves it to the top. */
    async add(text) {
      const { success, output, issues } = v.safeParse(kaomojiSchema, text);
      return success
        ? outcomeOf(put(output), 'save the favorite')
        : { ok: false, message: issues[0].message };
    },

    remove: (kaomoji) => outcomeOf(remove(kaomoji), 'remove the favorite'),
  };
}
