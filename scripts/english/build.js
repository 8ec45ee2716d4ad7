import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readCorpus } from './corpus';
import { readLexicon } from './lexicon';
import { train } from './train';

const OUTPUT = join(__dirname, '../../assets/dictionaries/english.bin');
const MAX_BYTES = 8e6;
const SIZES = { classes: 80, bigrams: 355000, trigrams: 575000 };

const [folder, scowlFolder = '/usr/share/dict/scowl'] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run build:english -- FOLDER [SCOWL_FOLDER]. See docs/english.md.');
  process.exit(2);
}

const words = readLexicon(folder, scowlFolder);
const bytes = train(words, readCorpus(folder, words), SIZES);
if (bytes.length > MAX_BYTES) throw new Error(`The model takes ${bytes.length} bytes. Lower its SIZES.`);
writeFileSync(OUTPUT, bytes);
console.log(`${words.length} words in ${bytes.length} bytes`);
