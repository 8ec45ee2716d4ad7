import { join } from 'node:path';
import { Marker } from '../../src/typing/suggestions/english/format';
import { fold, markerOf, tokenize } from '../../src/typing/suggestions/english/text';
import { readLines, readOwnLines } from './readLines';

/** How much a sentence of each source counts. Self-dialogue leans to films and sport, and CaSiNo to camping. */
const SOURCE_WEIGHTS = {
  tatoeba: 1,
  'common-voice': 0.7,
  'persona-chat': 0.4,
  'self-dialogue': 0.3,
  casino: 0.7,
  messages: 10,
};

// Tatoeba's stock names stand for any name.
const STOCK_NAMES = /\b(Tom|Mary|Boston)\b/g;
const USUALLY_CONTRACTIONS = ['cant', 'wont'];

// These were typed in haste, so their "its" is often "it's".
const HASTY_SOURCES = ['self-dialogue', 'casino'];
const MAYBE_CONTRACTION = /\b([Ii]ts|[Ll]ets|[Ii]ll|[Ii]d)\b/;

const HELD_OUT_EVERY = 500;

const isHeldOut = (_, index) => index % HELD_OUT_EVERY === 0;
const readPublic = (folder, source) => readLines(join(folder, 'corpus', `${source}.txt.xz`));

function readSource(folder, source) {
  if (source === 'messages') return readOwnLines('messages.txt');
  const lines = readPublic(folder, source).filter((line, index) => !isHeldOut(line, index));
  if (HASTY_SOURCES.includes(source)) return lines.filter((line) => !MAYBE_CONTRACTION.test(line));
  return source === 'tatoeba' ? lines.map((line) => line.replace(STOCK_NAMES, 'Xxxx')) : lines;
}

/** Lines that the model never sees, from the sources that are free of typing mistakes. */
export const readHeldOut = (folder) =>
  ['tatoeba', 'common-voice', 'persona-chat'].flatMap((source) =>
    readPublic(folder, source).filter(isHeldOut),
  );

/** Returns `split(line)`, which gives each sentence of a line as word and marker ids. */
export function createSentenceSplitter(words) {
  const ids = new Map(words.map((word, id) => [fold(word.text), id]));
  words.forEach(({ text, keys }, id) => {
    const isMissing = !ids.has(keys) || USUALLY_CONTRACTIONS.includes(keys);
    if (text.includes("'") && isMissing) ids.set(keys, id);
  });

  return function split(line) {
    const sentences = [[]];
    for (const token of tokenize(line)) {
      const marker = markerOf(token);
      const id = marker === undefined ? ids.get(fold(token)) : undefined;
      if (marker === Marker.START) sentences.push([]);
      else sentences.at(-1).push(id ?? words.length + (marker ?? Marker.UNKNOWN));
    }
    return sentences.filter((tokens) => tokens.length > 0);
  };
}

/** Every sentence as { source, tokens, weight }. */
export function readCorpus(folder, words) {
  const split = createSentenceSplitter(words);
  return Object.entries(SOURCE_WEIGHTS).flatMap(([source, weight]) =>
    readSource(folder, source)
      .flatMap(split)
      .map((tokens) => ({ source, tokens, weight })),
  );
}
