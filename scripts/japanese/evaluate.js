// Measures conversion on Mozc's evaluation.tsv. The set is for measuring only: tune nothing on it.
import { readFileSync } from 'node:fs';
import { createConverter } from '../../src/typing/composers/japanese/createConverter';
import { openJapaneseDictionary } from '../../src/typing/composers/japanese/dictionary';
import { rankCandidates } from '../../src/typing/composers/japanese/rankCandidates';
import { createFileDictionaries } from '../../test/fileDictionaries';

const NOTHING_LEARNED = { withReading: () => [], isForgotten: () => false };

/** A row's command is "Conversion Expected", optionally with a rank, "Conversion Match" or a "Not" form. */
function passes({ command, argument }, texts) {
  const [, negated, test, rank = 1] = /^\w+ (Not )?(Expected|Match)(?: (\d+))?$/.exec(command);
  const found =
    test === 'Match' ? texts[0].includes(argument) : texts.slice(0, Number(rank)).includes(argument);
  return negated ? !found : found;
}

function evaluate(file) {
  const dictionary = openJapaneseDictionary(createFileDictionaries().get('japanese'));
  const candidatesFor = (reading) => {
    const conversion = createConverter(dictionary, NOTHING_LEARNED, dictionary.classAfter(''))(reading);
    return rankCandidates(reading, conversion, NOTHING_LEARNED, false).map(({ text }) => text);
  };
  const rows = readFileSync(file, 'utf8')
    .split('\n')
    .map((line) => line.split('\t'))
    .map(([status, reading, output, command, argument]) => ({ status, reading, output, command, argument }))
    .filter(({ command }) => command?.startsWith('Conversion'))
    .map((row) => ({ ...row, texts: candidatesFor(row.reading) }));

  const report = (name, test) => {
    const { length } = rows.filter(test);
    console.log(`${name}: ${length} of ${rows.length} (${((100 * length) / rows.length).toFixed(1)}%)`);
  };
  report('Rows passed', (row) => passes(row, row.texts));
  report('Rows that the file marks as passed by Mozc', ({ status }) => status === 'OK:');
  report("First candidate is Mozc's output", ({ texts, output }) => texts[0] === output);
}

const [file] = process.argv.slice(2);
if (file) {
  evaluate(file);
} else {
  console.error('Usage: node -r esbuild-register scripts/japanese/evaluate.js <evaluation.tsv>');
  process.exitCode = 2;
}
