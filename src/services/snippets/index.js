import { createStore } from 'zustand/vanilla';

import { describeFailure } from '../database/failures';
import { LIMIT_MESSAGES } from '../premium/limits';
import { fillPlaceholders } from './placeholders';
import * as queries from './queries';
import { categorySchema, check, snippetSchema } from './rules';

const done = (id) => ({ ok: true, id });
const refused = (reason, message) => ({ ok: false, reason, message });
const invalid = (errors) => ({ ...refused('invalid', Object.values(errors)[0]), errors });

/**
 * Snippets and their categories. Reads reject on failure. Changes resolve to `{ ok: true, id }` or to
 * `{ ok: false, reason: 'invalid' | 'premium' | 'storage', message }`, with `errors` by field when invalid.
 *
 * @param locale a language tag, or a function that gives the current one
 */
export function createSnippets({ database, clock, premium }, { clips, locale }) {
  const store = createStore(() => ({ version: 0 }));
  const announce = () => store.setState(({ version }) => ({ version: version + 1 }));
  premium.store.subscribe(announce);

  async function change(action, work) {
    try {
      const result = await database.transaction(work);
      if (result.ok) announce();
      return result;
    } catch (error) {
      return refused('storage', describeFailure(action, error));
    }
  }

  /** Without Premium the oldest snippets fill the allowance, so reordering cannot unlock another. */
  async function allowance(tx) {
    await premium.ready;
    const limit = premium.limits().snippets;
    if (limit === Infinity) return { hasRoom: true, covers: () => true };
    const ids = await queries.selectOldestIds(tx, limit);
    return { hasRoom: ids.length < limit, covers: (id) => ids.includes(id) };
  }

  async function list({ locked = false, categoryId = null, limit = -1, offset = 0 } = {}) {
    if (locked) return [];
    const [rows, { covers }] = await Promise.all([
      queries.selectPage(database, { categoryId, limit, offset }),
      allowance(database),
    ]);
    return rows.map((row) => ({ ...row, editable: covers(row.id) }));
  }

  /** Adds a snippet, or replaces the one with `draft.id`. */
  async function save(draft) {
    const { value, errors } = check(snippetSchema, draft);
    if (errors) return invalid(errors);
    return change('save the snippet', async (tx) => {
      const { hasRoom, covers } = await allowance(tx);
      if (!draft.id) {
        if (!hasRoom) return refused('premium', LIMIT_MESSAGES.snippets);
        return done(await queries.insertSnippet(tx, value, clock.now()));
      }
      if (!covers(draft.id)) return refused('premium', LIMIT_MESSAGES.readOnly);
      await queries.updateSnippet(tx, draft.id, value, clock.now());
      return done(draft.id);
    });
  }

  /** Adds a category, or renames the one with `draft.id`. */
  async function saveCategory(draft) {
    const { value, errors } = check(categorySchema, draft);
    if (errors) return invalid(errors);
    return change('save the category', async (tx) => {
      const others = (await queries.selectCategories(tx)).filter(({ id }) => id !== draft.id);
      if (others.some(({ name }) => name.toLowerCase() === value.name.toLowerCase())) {
        return invalid({ name: 'A category with this name already exists.' });
      }
      if (!draft.id) return done(await queries.insertCategory(tx, value.name));
      await queries.renameCategory(tx, draft.id, value.name);
      return done(draft.id);
    });
  }

  /** The text to insert for a body, which is nothing while the phone is locked. */
  async function resolve(body, { locked = false } = {}) {
    if (locked) return '';
    return fillPlaceholders(body, {
      now: new Date(clock.now()),
      locale: typeof locale === 'function' ? locale() : locale,
      clipboard: body.includes('{clipboard}') ? await clips.latestText() : '',
    });
  }

  const changeBy =
    (action, query) =>
    (id, ...rest) =>
      change(action, (tx) => query(tx, id, ...rest).then(() => done(id)));

  return {
    store,
    list,
    save,
    resolve,
    saveCategory,
    remove: changeBy('delete the snippet', queries.deleteSnippet),
    move: changeBy('move the snippet', queries.moveSnippet),
    removeCategory: changeBy('delete the category', queries.deleteCategory),
    /** For asking before the editor opens. On a failure it is `save` that reports. */
    hasRoom: () =>
      allowance(database).then(
        ({ hasRoom }) => hasRoom,
        () => true,
      ),
    listCategories: async ({ locked = false } = {}) => (locked ? [] : queries.selectCategories(database)),
  };
}
