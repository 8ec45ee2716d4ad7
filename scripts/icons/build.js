// Draws the app's icons into assets/icons.
import path from 'node:path';
import sharp from 'sharp';
import { BACKGROUND, FOREGROUND, MONOCHROME } from './artwork';

const WHOLE_CANVAS = '0 0 108 108';
const VISIBLE_PART = '18 18 72 72';
const rounded = (drawing) =>
  `<clipPath id="corners"><rect x="18" y="18" width="72" height="72" rx="16"/></clipPath>
   <g clip-path="url(#corners)">${drawing}</g>`;

const ICONS = {
  icon: { size: 512, viewBox: VISIBLE_PART, drawing: BACKGROUND + FOREGROUND },
  favicon: { size: 96, viewBox: VISIBLE_PART, drawing: rounded(BACKGROUND + FOREGROUND) },
  background: { size: 432, viewBox: WHOLE_CANVAS, drawing: BACKGROUND },
  foreground: { size: 432, viewBox: WHOLE_CANVAS, drawing: FOREGROUND },
  monochrome: { size: 432, viewBox: WHOLE_CANVAS, drawing: MONOCHROME },
};

async function draw([name, { size, viewBox, drawing }]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${drawing}</svg>`;
  const file = await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path.join(__dirname, '../../assets/icons', `${name}.png`));
  console.log(`${name}.png: ${file.size} bytes`);
}

Promise.all(Object.entries(ICONS).map(draw));
