import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Mozc's costs are -500 ln(probability), and ours are -10 ln(probability). */
const COST_RATIO = 50;

function readLines(folder, name) {
  const file = join(folder, name);
  if (!existsSync(file) && !existsSync(`${file}.xz`))
    throw new Error(`${folder} has no ${name} or ${name}.xz.`);
  const bytes = existsSync(file)
    ? readFileSync(file)
    : execFileSync('xz', ['-dc', `${file}.xz`], { maxBuffer: 2 ** 30 });
  return bytes.toString().split('\n').filter(Boolean);
}

export function readMozc(folder) {
  const [size, ...matrix] = readLines(folder, 'connection.txt').map(Number);
  return {
    classNames: readLines(folder, 'id.def').map((line) => line.slice(line.indexOf(' ') + 1)),
    connect: (right, left) => matrix[right * size + left] / COST_RATIO,
    words: readLines(folder, 'dictionary.tsv').map((line) => {
      const [reading, left, right, cost, text] = line.split('\t');
      return { reading, left: Number(left), right: Number(right), cost: cost / COST_RATIO, text };
    }),
    kanjiByReading: readLines(folder, 'single_kanji.tsv').map((line) => line.split('\t')),
  };
}
