import { openContainer } from '../container';
import { chooseCorrection } from './correction';
import { offerCompletions, offerWholeWords } from './dictionaryCandidates';
import { FORMAT, Marker } from './format';
import { openLanguageModel } from './languageModel';
import { openLetterModel } from './letterModel';
import { openLexicon } from './lexicon';
import { offerPersonalWords } from './personalCandidates';
import { createRanking } from './ranking';
import { createSearch } from './search';
import { keysOf, markerOf, tokenize } from './text';

const CONTEXT_CHARACTERS = 48;
const SHORTEST_SOUND = 4;

/** Opens the model in place. The decoder carries its search from one call to the next, whoever makes it. */
export function openDecoder(bytes) {
  const sections = openContainer(bytes, FORMAT);
  const lexicon = openLexicon(sections);
  const languageModel = openLanguageModel(sections);
  const unknownWordCost = openLetterModel(sections);
  const search = createSearch(lexicon);
  const hiddenIds = new WeakMap();
  let latest = { before: null, context: null };

  function idOf(token = '.') {
    const marker = markerOf(token);
    const id = marker === undefined ? lexicon.find(token) : -1;
    return id >= 0 ? id : lexicon.size + (marker ?? Marker.UNKNOWN);
  }

  function contextAfter(before) {
    if (before !== latest.before) {
      const tokens = tokenize(before.slice(-CONTEXT_CHARACTERS));
      const last = idOf(tokens.pop());
      const earlier = last === lexicon.size + Marker.START ? last : idOf(tokens.pop());
      latest = { before, context: languageModel.after(earlier, last) };
    }
    return latest.context;
  }

  function idsOf(forgotten) {
    if (!hiddenIds.has(forgotten)) {
      hiddenIds.set(forgotten, new Set(forgotten.map(lexicon.find).filter((id) => id >= 0)));
    }
    return hiddenIds.get(forgotten);
  }

  return {
    /** The dictionary's spelling of a word in any case, or null. */
    spellingOf(text) {
      const id = lexicon.find(text);
      return id < 0 ? null : lexicon.spell(id);
    },

    /**
     * Reads a `word` ({ text, before, startsSentence }, empty for a prediction) typed at `points` on `letterKeys`.
     * `passed` lists the ids already shown for it. Returns the best `words` as { id, text }, and a `correction` or null.
     */
    decode({ word, points, letterKeys, passed, personal, forgotten, corrects }) {
      const keys = keysOf(word.text);
      const context = contextAfter(word.before);
      const found = search({ keys, points, letterKeys, context, personal });
      const ranking = createRanking({ lexicon, word, passed, hidden: idsOf(forgotten) });
      const query = { lexicon, languageModel, unknownWordCost, context, personal, ranking, word, keys };

      offerCompletions(query, found);
      if (keys) offerWholeWords(query, found);
      if (personal) offerPersonalWords(query, found);
      if (keys.length >= SHORTEST_SOUND) ranking.favourSoundalikes(keys);

      return {
        words: ranking.best(keys).map((item) => ({ id: item.id, text: ranking.textOf(item) })),
        correction: corrects && keys ? chooseCorrection(query, found) : null,
      };
    },
  };
}
