import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The non-empty lines of a text file, which `xz` unpacks if need be. */
export function readLines(path) {
  const bytes = path.endsWith('.xz')
    ? execFileSync('xz', ['-dc', path], { maxBuffer: 2 ** 30 })
    : readFileSync(path);
  return bytes.toString('utf8').split('\n').filter(Boolean);
}

/** The lines of one of the project's own lists, without its comments. */
export const readOwnLines = (name) =>
  readLines(join(__dirname, 'data', name)).filter((line) => !line.startsWith('#'));
