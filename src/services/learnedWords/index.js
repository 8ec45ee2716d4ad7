import { createVocabulary } from './createVocabulary';
import { createWriteQueue } from './createWriteQueue';

// Rows arrive a page at a time, so that a large vocabulary never holds up a key.
export const PAGE_ROWS = 250;

const READ_PAGE = `SELECT word, reading, count, last_used AS lastUsed FROM learned_words
  WHERE language = ? AND (word, reading) > (?, ?) ORDER BY word, reading LIMIT ${PAGE_ROWS}`;
const ADD_COUNT = `INSERT INTO learned_words (language, word, reading, count, last_used) VALUES (?, ?, ?, ?, ?)
  ON CONFLICT (language, word, reading) DO UPDATE SET count = count + excluded.count, last_used = excluded.last_used`;
const DELETE_UNUSED = 'DELETE FROM learned_words WHERE language = ? AND word = ? AND count <= 0';
const DELETE_WORD = 'DELETE FROM learned_words WHERE language = ? AND word = ?';
const ADD_FORGOTTEN = 'INSERT OR IGNORE INTO forgotten_words (language, word) VALUES (?, ?)';

export function createLearnedWords({ database, clock, notices }) {
  const opened = new Map();
  const whenLoaded = () => Promise.all([...opened.values()].map(({ vocabulary }) => vocabulary.loaded));

  let hasReportedWrite = false;
  const queue = createWriteQueue({
    database,
    clock,
    whenReady: whenLoaded,
    onFailure() {
      if (!hasReportedWrite) notices.post('Learned words could not be saved. Check your free storage.');
      hasReportedWrite = true;
    },
  });

  const journalFor = (language) => ({
    count({ word, reading, count, lastUsed }) {
      queue.push(ADD_COUNT, [language, word, reading, count, lastUsed]);
      if (count < 0) queue.push(DELETE_UNUSED, [language, word]);
    },
    forget(folded, spellings) {
      spellings.forEach((word) => queue.push(DELETE_WORD, [language, word]));
      queue.push(ADD_FORGOTTEN, [language, folded]);
      queue.flush();
    },
  });

  async function load(language, memory) {
    try {
      const forgotten = await database.all('SELECT word FROM forgotten_words WHERE language = ?', [language]);
      memory.restoreForgotten(forgotten.map((row) => row.word));
      let last = { word: '', reading: '' };
      while (last) {
        const rows = await database.all(READ_PAGE, [language, last.word, last.reading]);
        memory.restore(rows);
        last = rows[PAGE_ROWS - 1];
      }
    } catch {
      notices.post('Learned words could not be loaded. You can still type.');
    }
  }

  return {
    /** That language's vocabulary, usable at once. Its `loaded` promise resolves when the stored words are in it. */
    open(language) {
      if (!opened.has(language)) {
        const memory = createVocabulary({ clock, journal: journalFor(language) });
        memory.vocabulary.loaded = load(language, memory);
        opened.set(language, memory);
      }
      return opened.get(language).vocabulary;
    },

    flush: queue.flush,

    /** Erases every learned word and lifts every suppression. Rejects, changing nothing, if storage fails. */
    async clear() {
      await queue.flush();
      await database.transaction(async (tx) => {
        await tx.run('DELETE FROM learned_words', []);
        await tx.run('DELETE FROM forgotten_words', []);
      });
      queue.discard();
      opened.forEach((memory) => memory.empty());
    },

    async list() {
      await queue.flush();
      const rows = await database.all('SELECT DISTINCT word FROM learned_words', []);
      return rows.map((row) => row.word).sort();
    },
  };
}
