import * as v from 'valibot';
import { SkinSchema } from '../../skins/schema';

const StoredSkin = v.pipe(v.string(), v.parseJson(), SkinSchema);

/** `skin` is null for a row that cannot be read. Such a row is left as it is. */
function entryOf({ id, fields }) {
  const { success, output } = v.safeParse(StoredSkin, fields);
  return { id, fields: String(fields), skin: success ? output : null };
}

/** The same skin always gives the same text. Throws on one that is not valid. */
export const serialize = (skin) => JSON.stringify(v.parse(SkinSchema, skin));

export const createSkinTable = ({ database, clock }) => ({
  async find(id) {
    const [row] = await database.all('SELECT id, fields FROM skins WHERE id = ?', [id]);
    return row ? entryOf(row) : null;
  },

  list: async () =>
    (await database.all('SELECT id, fields FROM skins ORDER BY created_at DESC, rowid DESC')).map(entryOf),

  put: (skin) =>
    database.run(
      'INSERT INTO skins (id, fields, created_at) VALUES (?, ?, ?) ON CONFLICT (id) DO UPDATE SET fields = excluded.fields',
      [skin.id, serialize(skin), clock.now()],
    ),

  remove: (id) => database.run('DELETE FROM skins WHERE id = ?', [id]),
});
