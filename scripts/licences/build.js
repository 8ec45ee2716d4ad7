import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { collectCredits } from './credits';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run build:licences -- FOLDER, which holds the english/ and japanese/ sources.');
  process.exit(2);
}

// Licence files are wrapped for a terminal. A phone wraps them itself, so only paragraphs and list items break.
const unwrap = (notice) =>
  notice.replace(/^[ \t]+|[ \t]+$/gm, '').replace(/(?<=.{40})\n(?![\n*-]|\d+[.)] |https?:)/g, ' ');

const sections = JSON.stringify(
  collectCredits(folder),
  (key, value) => (key === 'notice' ? unwrap(value) : value),
  2,
);
writeFileSync(join(__dirname, '../../assets/licences.json'), `${sections}\n`);
