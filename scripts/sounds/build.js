// Synthesises the key sounds into assets/sounds.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { SOUNDS } from '../../src/services/feedback/soundNames';
import { RECIPES } from './recipes';
import { encodeWav, render } from './synthesis';

for (const name of SOUNDS) {
  const wav = encodeWav(render(RECIPES[name]()));
  writeFileSync(path.join(__dirname, '../../assets/sounds', `${name}.wav`), wav);
  console.log(`${name}.wav: ${wav.length} bytes`);
}
