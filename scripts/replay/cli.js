// Reads one JSON scenario a line from standard input, and prints one JSON result a line.
import { createInterface } from 'node:readline';
import { replay } from './replay';

async function answer(line) {
  try {
    return await replay(JSON.parse(line));
  } catch (error) {
    return { error: error.message };
  }
}

async function main() {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    // trim() also drops a byte-order mark.
    if (line.trim()) console.log(JSON.stringify(await answer(line.trim())));
  }
}

main();
