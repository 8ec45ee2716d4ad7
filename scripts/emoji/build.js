// Writes assets/emoji.json from the emojibase-data package.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { packEmoji } from './packEmoji';

const FILE = join(__dirname, '../../assets/emoji.json');

resolveConfig(FILE)
  .then((options) => format(JSON.stringify(packEmoji()), { ...options, filepath: FILE }))
  .then((json) => writeFileSync(FILE, json));
