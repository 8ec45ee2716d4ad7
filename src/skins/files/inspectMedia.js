import { strFromU8 } from 'fflate';
import { imageMeta } from 'image-meta';
import { MEGABYTE } from './format';
import { mp4Size } from './mp4';
import { Refusal } from './Refusal';
import { webmSize } from './webm';

// image-meta slices off every JPEG segment. Were those copies, a file of tiny segments would hang it.
const uncopied = (bytes) =>
  Object.assign(bytes, { slice: (start, end) => uncopied(bytes.subarray(start, end)) });
const pictureSize = async (source) => imageMeta(uncopied(await source.read(0, MEGABYTE)));

// The keyboard holds the decoded picture for as long as it is open, and decodes a GIF again for every frame.
const FORMATS = [
  { type: 'photo', extension: 'jpg', start: /^\xff\xd8\xff/, sizeOf: pictureSize, maxSide: 4096 },
  { type: 'photo', extension: 'png', start: /^\x89PNG/, sizeOf: pictureSize, maxSide: 4096 },
  { type: 'photo', extension: 'webp', start: /^RIFF.{4}WEBP/s, sizeOf: pictureSize, maxSide: 4096 },
  { type: 'video', extension: 'gif', start: /^GIF8[79]a/, sizeOf: pictureSize, maxSide: 2048 },
  { type: 'video', extension: 'mp4', start: /^.{4}ftyp/s, sizeOf: mp4Size, maxSide: 4096 },
  { type: 'video', extension: 'webm', start: /^\x1aE\xdf\xa3/, sizeOf: webmSize, maxSide: 4096 },
];

const KNOWN = { photo: 'a JPEG, PNG or WebP picture', video: 'an MP4, WebM or GIF file' };

/** Checks by its bytes, without decoding, that `source` is a 'photo' or 'video' that a keyboard can show. */
export async function inspectMedia(source, type) {
  const head = strFromU8(await source.read(0, 12), true);
  const format = FORMATS.find((candidate) => candidate.type === type && candidate.start.test(head));
  if (!format) throw new Refusal(`The ${type} is not ${KNOWN[type]}.`);

  const { width, height } = await format.sizeOf(source).catch(() => ({}));
  if (!(width > 0 && height > 0)) throw new Refusal(`The ${type} is damaged or has no picture in it.`);
  if (Math.max(width, height) > format.maxSide) {
    throw new Refusal(
      `The ${type} is too large to show: ${width} × ${height} pixels. The limit is ${format.maxSide} a side.`,
    );
  }
  return { source, extension: format.extension };
}
