import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The rows of Rime's Pinyin table as { text, syllables, weight }. No weight is zero. */
export function readRime(folder) {
  return readFileSync(join(folder, 'pinyin_simp.dict.yaml'), 'utf8')
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((fields) => fields.length === 3)
    .map(([text, syllables, weight]) => ({
      text,
      syllables: syllables.split(' '),
      weight: Number(weight) + 0.5,
    }));
}
