import { readFileSync } from 'node:fs';
import path from 'node:path';
import { packSkinFile } from '../../src/skins/files/packSkinFile';
import { sourceOf } from '../../src/skins/files/source';

export const samplePath = (name) => path.join(__dirname, name);
export const sample = (name) => new Uint8Array(readFileSync(samplePath(name)));

/** The skin in the version 1 sample files. */
export const SAMPLE_SKIN = {
  id: '3f1c9a52-7b0e-4d6a-9c55-2e8f41b7d0aa',
  name: 'Café at dusk',
  builtIn: false,
  genre: null,
  premium: true,
  keyStyle: 'frosted',
  background: { type: 'gradient', value: '135,#ff7043,#6a1b9a', localUri: null },
  keyShape: 2,
  font: 1,
  keyColor: '#fff3e0',
  accentColor: '#e64a19',
  opacity: 45,
  popupShape: 2,
  tapEffect: 'sparkle',
  sound: 'wood',
  createdAt: '2027-01-06T09:30:00.000Z',
};

export const skinWith = (type, localUri = null) => ({
  ...SAMPLE_SKIN,
  background: { type, value: '#b4466e', localUri },
});

export async function bytesOf({ writeTo }) {
  const pieces = [];
  await writeTo((bytes) => pieces.push(Buffer.from(bytes)));
  return new Uint8Array(Buffer.concat(pieces));
}

export const exported = (skin, media) => bytesOf(packSkinFile(skin, media && sourceOf(media)));

/** A real photo or video, filled out to `size` with bytes that players ignore and that do not compress. */
export function padded(name, size) {
  const media = sample(name);
  const bytes = Buffer.alloc(size);
  for (let at = 0, seed = 1; at + 4 <= size; at += 4) {
    seed ^= seed << 13;
    seed ^= seed >>> 17;
    seed ^= seed << 5;
    bytes.writeInt32LE(seed, at);
  }
  bytes.set(media);
  bytes.writeUInt32BE(size - media.length, media.length);
  bytes.write('free', media.length + 4);
  return new Uint8Array(bytes.buffer, bytes.byteOffset, size);
}
