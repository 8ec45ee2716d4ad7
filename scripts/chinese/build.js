import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHINESE_FORMAT } from '../../src/typing/composers/chinese/dictionary';
import { packLexicon, toCodeUnits } from '../dictionaries/packLexicon';
import { writeContainer } from '../dictionaries/writeContainer';
import { pinyinWords } from './pinyinWords';
import { readRime } from './readRime';
import { zhuyinWords } from './zhuyinWords';

const OUTPUT = join(__dirname, '../../assets/dictionaries');

/** One word for each text and spelling, at its greatest weight. */
function merge(words) {
  const lightestFirst = [...words].sort((a, b) => a.weight - b.weight);
  return [...new Map(lightestFirst.map((word) => [word.text + word.syllables.join(''), word])).values()];
}

function writeDictionary(name, words, totalWeight) {
  const syllables = [...new Set(words.flatMap((word) => word.syllables))].sort();
  const labelOf = new Map(syllables.map((syllable, label) => [syllable, label]));
  const { entries, sections } = packLexicon(
    merge(words).map((word) => ({
      text: word.text,
      labels: word.syllables.map((syllable) => labelOf.get(syllable)),
      cost: -10 * Math.log(word.weight / totalWeight),
    })),
    Uint16Array,
  );
  const bytes = writeContainer(CHINESE_FORMAT, { ...sections, syllables: toCodeUnits(syllables.join(' ')) });
  writeFileSync(join(OUTPUT, `${name}.bin`), bytes);
  console.log(`${name}.bin: ${entries.length} entries, ${bytes.length} bytes`);
}

const [folder] = process.argv.slice(2);
if (folder) {
  const rows = readRime(folder);
  const totalWeight = rows.reduce((sum, row) => sum + row.weight, 0);
  writeDictionary('pinyin', pinyinWords(rows), totalWeight);
  writeDictionary('zhuyin', zhuyinWords(rows), totalWeight);
} else {
  console.error('Usage: npm run build:chinese -- <folder that holds pinyin_simp.dict.yaml>');
  process.exitCode = 2;
}
