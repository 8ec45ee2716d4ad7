import { distinctCandidates } from '../common/candidates';
import { byCost, wordsOf } from '../common/createLattice';

export const textOfWords = (words) => words.map(({ text }) => text).join('');

/** How many words make the first segment: a word with its prefix, and the endings and particles after it. */
export function firstSegmentSize(dictionary, words) {
  let size = 1;
  while (size < words.length && dictionary.joins(words[size - 1].right, words[size].left)) size += 1;
  return size;
}

/** Every way to write all of the reading up to `column` as one segment, likeliest first. */
export function listSegments(dictionary, column, rightBefore) {
  const { lexicon, connect } = dictionary;
  const segments = [];

  // Each word with the reading of `head`, followed by the words of `tail`.
  function addSpellings(head, tail) {
    const last = tail[tail.length - 1];
    const ending = textOfWords(tail);
    const tailCost =
      last && last.cost - tail[0].previous.cost - connect(tail[0].previous.right, tail[0].left);
    const stop = lexicon.firstEntry(head.node + 1);
    for (let entry = lexicon.firstEntry(head.node); entry < stop; entry += 1) {
      const headRight = dictionary.rightOf(entry);
      const right = last ? last.right : headRight;
      const headCost = connect(rightBefore, dictionary.leftOf(entry)) + lexicon.costs[entry] + head.penalty;
      const cost =
        headCost + (last ? connect(headRight, tail[0].left) + tailCost : 0) + dictionary.costToEnd(right);
      segments.push({
        text: dictionary.textOf(entry, head) + ending,
        length: (last ?? head).end,
        right,
        cost,
      });
    }
  }

  column.matches.filter(({ start }) => start === 0).forEach((match) => addSpellings(match, []));
  const headEnds = new Set();
  column.paths.forEach((path) => {
    const words = wordsOf(path);
    const [head, ...tail] = words;
    if (tail.length === 0 || firstSegmentSize(dictionary, words) < words.length) return;
    const cost = path.cost + dictionary.costToEnd(path.right);
    segments.push({ text: textOfWords(words), length: path.end, right: path.right, cost });
    if (head.match.parent && !headEnds.has(head.end)) addSpellings(head.match, tail);
    headEnds.add(head.end);
  });
  return distinctCandidates(segments.sort(byCost));
}
