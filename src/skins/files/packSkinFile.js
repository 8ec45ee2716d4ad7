import { buf as crc32 } from 'crc-32';
import { Zip, strToU8 } from 'fflate';
import * as v from 'valibot';
import { SkinSchema } from '../schema';
import { base64Length, writeBase64 } from './base64';
import { FORMAT_VERSION, MAX_FILE_BYTES, inMegabytes } from './format';
import { Refusal } from './Refusal';
import { SMALL_CHUNK, eachChunk, sourceOf } from './source';

// More than the headers and the directory of a zip with two entries.
const ZIP_OVERHEAD = 512;

const asText = (manifest) => `${JSON.stringify(manifest, null, 2)}\n`;

function plain(manifest) {
  const bytes = strToU8(asText(manifest));
  return { extension: 'json', size: bytes.length, writeTo: (write) => write(bytes) };
}

function withPhoto(manifest, photo) {
  const text = asText({ ...manifest, media: { base64: '' } });
  const gap = text.lastIndexOf('"');
  const [head, tail] = [strToU8(text.slice(0, gap)), strToU8(text.slice(gap))];
  return {
    extension: 'json',
    size: head.length + base64Length(photo.size) + tail.length,
    async writeTo(write) {
      await write(head);
      await writeBase64(photo, write);
      await write(tail);
    },
  };
}

// Videos are compressed already, so both entries are stored.
function withVideo(manifest, video) {
  const fields = sourceOf(strToU8(asText(manifest)));
  const entries = [
    ['skin.json', fields],
    [`background.${manifest.background.localUri.split('.').pop()}`, video],
  ];
  return {
    extension: 'zip',
    size: fields.size + video.size + ZIP_OVERHEAD,
    async writeTo(write) {
      const pieces = [];
      const zip = new Zip((error, piece) => {
        if (error) throw error;
        pieces.push(piece);
      });
      const flush = async () => {
        for (const piece of pieces.splice(0)) await write(piece);
      };
      for (const [filename, source] of entries) {
        // In place of fflate's ZipPassThrough, whose checksum takes three times as long in Hermes.
        const entry = { filename, compression: 0, size: source.size, crc: 0 };
        zip.add(entry);
        const append = (chunk) => {
          entry.crc = crc32(chunk, entry.crc);
          entry.ondata(null, chunk, false);
          return flush();
        };
        await eachChunk(source, append, SMALL_CHUNK);
        entry.ondata(null, new Uint8Array(0), true);
      }
      zip.end();
      await flush();
    },
  };
}

const PACKERS = { photo: withPhoto, video: withVideo };

const fileStem = (name) => name.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? 'My';

/** Describes the skin's file as `{ name, mimeType, writeTo(write) }`. `media` is its photo's or video's source. */
export function packSkinFile(skin, media) {
  const manifest = { formatVersion: FORMAT_VERSION, ...v.parse(SkinSchema, skin) };
  const { type } = manifest.background;
  const { extension, size, writeTo } = (PACKERS[type] ?? plain)(manifest, media);
  if (size > MAX_FILE_BYTES) {
    throw new Refusal(
      `The skin file would be ${inMegabytes(size)}, and none over ${inMegabytes(MAX_FILE_BYTES)} can be imported. Choose a smaller ${type}.`,
    );
  }
  return {
    name: `${fileStem(manifest.name)}.skin.${extension}`,
    mimeType: `application/${extension}`,
    writeTo,
  };
}
