import { colord } from 'colord';
import sharp from 'sharp';
import { clamp, radians, times } from './core/geometry';

const HUE_BINS = 12;

const total = (values) => values.reduce((sum, value) => sum + value, 0);
const chroma = ({ r, g, b }) => Math.max(r, g, b) - Math.min(r, g, b);

function mean(pixels, weigh = () => 1) {
  const weight = total(pixels.map(weigh));
  const channel = (name) => total(pixels.map((pixel) => pixel[name] * weigh(pixel))) / weight;
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') });
}

/** The hue that stands out: vivid, bright, and unlike the picture as a whole. */
function standout(pixels, average) {
  const contrast = (pixel) => 1.15 - Math.cos(radians(colord(pixel).hue() - average.hue()));
  const weigh = (pixel) => 1 + chroma(pixel) ** 3 * colord(pixel).brightness() ** 2 * contrast(pixel);
  const bins = times(HUE_BINS, () => []);
  pixels.forEach((pixel) => bins[Math.floor((colord(pixel).hue() * HUE_BINS) / 360) % HUE_BINS].push(pixel));
  const [strongest] = bins.sort((one, other) => total(other.map(weigh)) - total(one.map(weigh)));
  return mean(strongest, weigh);
}

/** Key and accent colours that belong to a picture: a deep or pale tone of it, and its most striking hue. */
export async function skinColours(image) {
  const bytes = await sharp(image).resize(48, 36).removeAlpha().raw().toBuffer();
  const pixels = times(bytes.length / 3, (n) => ({
    r: bytes[n * 3],
    g: bytes[n * 3 + 1],
    b: bytes[n * 3 + 2],
  }));
  const average = mean(pixels);
  const ground = average.toHsl();
  const accent = standout(pixels, average).toHsl();
  const keyLightness = average.brightness() > 0.62 ? 88 + ground.l / 12 : 10 + ground.l / 5;
  return {
    keyColor: colord({ h: ground.h, s: clamp(ground.s * 1.2, 25, 70), l: keyLightness }).toHex(),
    accentColor: colord({ h: accent.h, s: clamp(accent.s, 45, 90), l: clamp(accent.l, 48, 68) }).toHex(),
    averageColor: average.toHex(),
  };
}
