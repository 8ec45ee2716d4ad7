import * as fc from 'fast-check';
import { packLexicon } from '../../../../scripts/dictionaries/packLexicon';
import { packConnections } from '../../../../scripts/japanese/packConnections';
import { openConnections } from '../japanese/connections';
import { createLattice, wordsOf } from './createLattice';
import { openLexicon } from './lexicon';

const UNKNOWN_COST = 300;
const join = (right, left) => (right * 7 + left * 3) % 11;
const reading = (maxLength) => fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength: 1, maxLength });
const vocabulary = fc.array(fc.record({ reading: reading(3), cost: fc.nat(100), kind: fc.nat(3) }), {
  minLength: 1,
  maxLength: 25,
});

function grammarOf(words) {
  const { entries, sections } = packLexicon(
    words.map((word) => ({ ...word, text: word.reading, labels: Buffer.from(word.reading) })),
    Uint8Array,
  );
  const lexicon = openLexicon(sections);
  return {
    lexicon,
    entriesPerReading: Infinity,
    spans: (input, end) => [
      { start: end - 1, low: input.charCodeAt(end - 1), high: input.charCodeAt(end - 1), penalty: 0 },
    ],
    leftOf: (entry) => entries[entry].kind,
    rightOf: (entry) => entries[entry].kind,
    connect: join,
    textOf: lexicon.textOf,
    unknown: () => ({ kind: 0, cost: UNKNOWN_COST }),
  };
}

function cheapestByTrial(words, input, right = 0) {
  if (!input) return 0;
  const starts = [...words, { reading: input[0], cost: UNKNOWN_COST, kind: 0 }].filter((word) =>
    input.startsWith(word.reading),
  );
  return Math.min(
    ...starts.map(
      ({ reading: { length }, cost, kind }) =>
        join(right, kind) + cost + cheapestByTrial(words, input.slice(length), kind),
    ),
  );
}

test('finds the cheapest cut, whatever inputs came before', () => {
  fc.assert(
    fc.property(vocabulary, fc.array(reading(6), { minLength: 1, maxLength: 4 }), (words, inputs) => {
      const lattice = createLattice(grammarOf(words));
      for (const input of inputs) {
        const [best] = lattice.columnsFor(input)[input.length].paths;
        expect(best.cost).toBe(cheapestByTrial(words, input));
        expect(
          wordsOf(best)
            .map(({ text }) => text)
            .join(''),
        ).toBe(input);
      }
    }),
    { seed: 8, numRuns: 200 },
  );
});

test('packed connection costs read back exactly', () => {
  const size = 70;
  const cost = (right, left) => ((right * left) % 3 === 0 ? 200 : (right * 31 + left * 17) % 256);
  const table = (connect) =>
    Array.from({ length: size * size }, (_, at) => connect(Math.floor(at / size), at % size));
  expect(table(openConnections(packConnections(size, cost)))).toEqual(table(cost));
});
