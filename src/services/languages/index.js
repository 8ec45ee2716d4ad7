import { createStore } from 'zustand/vanilla';
import { LANGUAGES, defaultLayoutOf } from '../../typing/languages';
import { firstLanguages } from './firstLanguages';

const READ = 'SELECT code, enabled, layout FROM language_settings ORDER BY position';
const DISABLE_ALL = 'UPDATE language_settings SET enabled = 0';
const ENABLE =
  'INSERT OR REPLACE INTO language_settings (code, enabled, layout, position) VALUES (?, 1, ?, ?)';

function requireKnown(code, layout) {
  if (!LANGUAGES[code]) throw new Error(`There is no language "${code}".`);
  if (layout !== undefined && !LANGUAGES[code].layouts[layout]) {
    throw new Error(`${LANGUAGES[code].name} has no layout "${layout}".`);
  }
}

/** The enabled languages in the language key's order. Every change resolves to whether it took effect. */
export function createLanguageSettings({ database, notices }, { deviceLanguages = [] } = {}) {
  // A language that is turned off and on again gets its layout back.
  const lastLayouts = new Map();
  const withLayout = ({ code, layout }) => ({
    code,
    layout: layout ?? lastLayouts.get(code) ?? defaultLayoutOf(code),
  });
  const store = createStore(() => ({ enabled: firstLanguages(deviceLanguages).map(withLayout) }));

  async function load() {
    try {
      const rows = (await database.all(READ, [])).filter(({ code }) => LANGUAGES[code]);
      rows
        .filter(({ code, layout }) => LANGUAGES[code].layouts[layout])
        .forEach(({ code, layout }) => lastLayouts.set(code, layout));
      const enabled = rows.filter((row) => row.enabled).map(({ code }) => withLayout({ code }));
      if (enabled.length > 0) store.setState({ enabled });
    } catch {
      notices.post('Your languages could not be loaded. You can still type.');
    }
  }

  async function save(enabled) {
    const before = store.getState();
    store.setState({ enabled });
    try {
      await database.transaction(async (tx) => {
        await tx.run(DISABLE_ALL, []);
        for (const [position, { code, layout }] of enabled.entries())
          await tx.run(ENABLE, [code, layout, position]);
      });
    } catch {
      store.setState(before);
      notices.post('Your languages could not be saved. Check your free storage.');
      return false;
    }
    enabled.forEach(({ code, layout }) => lastLayouts.set(code, layout));
    return true;
  }

  const ready = load();
  let latest = ready;

  // Changes take turns, so each one starts from what is stored.
  function change(update) {
    latest = latest.then(() => {
      const enabled = update(store.getState().enabled);
      if (enabled.length > 0) return save(enabled.map(withLayout));
      notices.post('Keep at least one language on.');
      return false;
    });
    return latest;
  }

  return {
    ready,
    store,

    async setEnabled(code, on) {
      requireKnown(code);
      return change((enabled) => {
        if (!on) return enabled.filter((entry) => entry.code !== code);
        return enabled.some((entry) => entry.code === code) ? enabled : [...enabled, { code }];
      });
    },

    async setLayout(code, layout) {
      requireKnown(code, layout);
      return change((enabled) => enabled.map((entry) => (entry.code === code ? { code, layout } : entry)));
    },

    move: (code, toIndex) =>
      change((enabled) => {
        const others = enabled.filter((entry) => entry.code !== code);
        others.splice(Math.max(0, toIndex), 0, ...enabled.filter((entry) => entry.code === code));
        return others;
      }),

    async replaceAll(entries) {
      entries.forEach(({ code, layout }) => requireKnown(code, layout));
      return change(() => [...new Map(entries.map((entry) => [entry.code, entry])).values()]);
    },
  };
}
