const RELEVANCE = { strength: 2.5, trust: 3000, most: 4 };

function countWords(sentences, tokenCount) {
  const counts = new Float64Array(tokenCount);
  for (const { tokens, weight } of sentences) for (const token of tokens) counts[token] += weight;
  return { counts, total: counts.reduce((sum, count) => sum + count, 0) };
}

/**
 * Weights each sentence by how much its words resemble those of phone messages: the cross-entropy difference of
 * Moore and Lewis, with unigram models and the project's own messages as the sample.
 */
export function weighByRelevance(sentences, tokenCount) {
  const isSample = ({ source }) => source === 'messages';
  const all = countWords(sentences, tokenCount);
  const sample = countWords(
    sentences.filter(isSample).map(({ tokens }) => ({ tokens, weight: 1 })),
    tokenCount,
  );
  const { strength, trust, most } = RELEVANCE;
  const leanings = all.counts.map((count, token) => {
    const share = count / all.total;
    return Math.log((sample.counts[token] + trust * share) / (sample.total + trust) / share);
  });
  return sentences.map((sentence) => {
    if (isSample(sentence)) return sentence;
    const leaning =
      sentence.tokens.reduce((sum, token) => sum + leanings[token], 0) / (sentence.tokens.length + 2);
    return { ...sentence, weight: sentence.weight * Math.min(most, Math.exp(strength * leaning)) };
  });
}
