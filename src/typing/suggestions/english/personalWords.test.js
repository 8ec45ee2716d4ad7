import * as fc from 'fast-check';
import { createVocabulary } from '../../../services/learnedWords/createVocabulary';
import { EDGE } from './format';
import { personalWordsOf } from './personalWords';
import { bestCostBelow, firstChild, letterOf, nextSibling, ROOT } from './trie';

function wordsBelow(index, node, keys) {
  const nodes = index.nodes();
  const found = [];
  for (let child = firstChild(nodes, node); child; child = nextSibling(nodes, child)) {
    expect(bestCostBelow(nodes, child)).toBeGreaterThanOrEqual(bestCostBelow(nodes, node));
    const letter = letterOf(nodes, child);
    if (letter !== EDGE) found.push(...wordsBelow(index, child, keys + String.fromCharCode(97 + letter)));
    else if (index.entryAt(child)) found.push([keys, index.entryAt(child).word]);
  }
  return found;
}

test('the trie holds exactly the learned words, each under its own letters', () => {
  const word = fc.stringMatching(/^[abAz][abz']{0,6}$/);
  const changes = fc.array(fc.tuple(fc.constantFrom('learn', 'learn', 'unlearn', 'forget'), word), {
    maxLength: 80,
    size: 'max',
  });
  const holds = (steps) => {
    const { vocabulary } = createVocabulary({
      clock: { now: () => 0 },
      journal: { count() {}, forget() {} },
    });
    const index = personalWordsOf(vocabulary);
    steps.forEach(([change, text]) => vocabulary[change](text));
    const learned = [...new Set(steps.map(([, text]) => text))].filter((text) => vocabulary.find(text));
    expect(wordsBelow(index, ROOT, '').sort()).toEqual(
      learned.map((text) => [text.toLowerCase().replaceAll("'", ''), text]).sort(),
    );
  };
  fc.assert(fc.property(changes, holds), { seed: 4, numRuns: 100 });
});
