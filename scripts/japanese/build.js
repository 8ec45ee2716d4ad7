import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AS_KATAKANA,
  JAPANESE_FORMAT,
  LABEL_BASE,
  LEANS_BACK,
  LEANS_FORWARD,
  PLAIN_CLASSES,
  SENTENCE_EDGE,
} from '../../src/typing/composers/japanese/dictionary';
import { toKatakana } from '../../src/typing/composers/japanese/kana';
import { packLexicon } from '../dictionaries/packLexicon';
import { writeContainer } from '../dictionaries/writeContainer';
import { chooseWords } from './chooseWords';
import { packConnections } from './packConnections';
import { readMozc } from './readMozc';

const OUTPUT = join(__dirname, '../../assets/dictionaries/japanese.bin');
const EDGE_PENALTY = 30;
const UNFINISHED = /^接頭詞|,(未然|連用タ接続|連用テ接続|仮定形|体言接続特殊|ガル接続)/;
const CLASS_NAMES = {
  noun: '名詞,一般,*,*,*,*,*',
  number: '名詞,数,アラビア数字,*,*,*,*',
  comma: '記号,読点,',
  stop: '記号,句点,',
};

function leaningOf(className) {
  if (/^(助詞|助動詞|記号,(句点|読点))|^[^,]+,(接尾|非自立)/.test(className)) return LEANS_BACK;
  return className.startsWith('接頭詞') ? LEANS_FORWARD : 0;
}

/** The costs come from running text, but what is typed at one go seldom begins on a particle or ends mid-verb. */
const withPhraseEdges =
  ({ classNames, connect }) =>
  (right, left) => {
    const beginsBound = right === SENTENCE_EDGE && leaningOf(classNames[left]) === LEANS_BACK;
    const endsOpen = left === SENTENCE_EDGE && UNFINISHED.test(classNames[right]);
    return connect(right, left) + (beginsBound || endsOpen ? EDGE_PENALTY : 0);
  };

function storedText({ reading, text }) {
  if (text === reading) return '';
  return text === toKatakana(reading) ? AS_KATAKANA : text;
}

/** Few pairs of left and right class occur, so an entry names its pair. */
function packKinds(entries) {
  const keyOf = ({ left, right }) => `${left} ${right}`;
  const pairs = [...new Map(entries.map((entry) => [keyOf(entry), entry])).values()];
  const kindOf = new Map(pairs.map((pair, kind) => [keyOf(pair), kind]));
  return {
    kinds: Uint16Array.from(entries, (entry) => kindOf.get(keyOf(entry))),
    kindLefts: Uint16Array.from(pairs, (pair) => pair.left),
    kindRights: Uint16Array.from(pairs, (pair) => pair.right),
  };
}

function build(folder) {
  const mozc = readMozc(folder);
  const classOf = (plain) => mozc.classNames.findIndex((name) => name.startsWith(CLASS_NAMES[plain]));
  const words = chooseWords(mozc, classOf('noun')).map((word) => ({
    ...word,
    labels: [...word.reading].map((kana) => kana.charCodeAt(0) - LABEL_BASE),
    text: storedText(word),
  }));
  const { entries, sections } = packLexicon(words, Uint8Array);
  const bytes = writeContainer(JAPANESE_FORMAT, {
    ...sections,
    ...packKinds(entries),
    ...packConnections(mozc.classNames.length, withPhraseEdges(mozc)),
    leanings: Uint8Array.from(mozc.classNames, leaningOf),
    plainClasses: Uint16Array.from(PLAIN_CLASSES, classOf),
  });
  writeFileSync(OUTPUT, bytes);
  console.log(`japanese.bin: ${entries.length} entries, ${bytes.length} bytes`);
}

const [folder] = process.argv.slice(2);
if (folder) {
  build(folder);
} else {
  console.error('Usage: npm run build:japanese -- <folder of Mozc data>');
  process.exitCode = 2;
}
