import { Marker, MARKER_COUNT } from '../../src/typing/suggestions/english/format';
import { clusterWords } from './classes';
import { countTrigrams, listNgrams } from './counts';
import { estimatePruned } from './estimate';
import { packModel } from './packModel';
import { weighByRelevance } from './relevance';

/** Turns a lexicon and its corpus into the bytes of a model with at most `sizes` classes, bigrams and trigrams. */
export function train(words, corpus, sizes) {
  const tokenCount = words.length + MARKER_COUNT;
  const classCount = sizes.classes;
  const sentences = weighByRelevance(corpus, tokenCount);
  const classes = clusterWords({
    words,
    sentences,
    tokenCount,
    classCount,
    start: words.length + Marker.START,
  });
  const { trigrams, bigrams } = listNgrams(sentences, words.length);
  const counts = countTrigrams(sentences, words.length, trigrams);
  const data = { words, trigrams, bigrams, counts, classes, classCount };
  return packModel(data, estimatePruned(data, sizes));
}
