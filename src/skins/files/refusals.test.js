import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import * as v from 'valibot';
import { exported, sample, skinWith } from '../../../test/skins/samples';
import { SkinSchema } from '../schema';
import { MAX_FILE_BYTES } from './format';
import { readSkinFile } from './readSkinFile';
import { Refusal } from './Refusal';
import { sourceOf } from './source';

const PHOTO_FILE = sample('version-1-photo.skin.json');
const VIDEO_FILE = sample('version-1-video.skin.zip');
const fields = JSON.parse(strFromU8(PHOTO_FILE));
const entries = unzipSync(VIDEO_FILE);
const DEFLATED_FILE = zipSync({ Dusk: entries }, { mtime: '2027-01-06' });

const edited = (patch) => strToU8(JSON.stringify({ ...fields, ...patch }));
const withVideo = (video) => zipSync({ ...entries, 'background.mp4': video }, { level: 0 });
const withPhoto = (photo) => edited({ media: { base64: Buffer.from(photo).toString('base64') } });
const outcomeOf = (bytes) => readSkinFile(sourceOf(bytes)).catch((error) => error);

/** The zip with one field of its last directory entry rewritten. */
function misstating(zip, fieldOffset, value) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.lastIndexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

const flipped = (bytes, index) => bytes.map((byte, at) => (at === index ? byte ^ 1 : byte));

test.each([
  ['an empty file', new Uint8Array(0), /is empty/],
  ['a photo by itself', sample('photo.jpg'), /not a skin file/],
  ['other JSON', strToU8('{"name":"x"}'), /no formatVersion/],
  ['broken JSON', strToU8('{"formatVersion":1,}'), /not valid JSON/],
  ['UTF-16', Buffer.from(`\ufeff${JSON.stringify(fields)}`, 'utf16le'), /Save it as UTF-8/],
  ['Latin-1', Buffer.from(JSON.stringify(fields), 'latin1'), /Save it as UTF-8/],
  ['a newer version', edited({ formatVersion: 2, opacity: 'high' }), /version 2\. Update the app/],
  ['a version as text', edited({ formatVersion: '1' }), /formatVersion must be 1/],
  ['a value out of range', edited({ opacity: 101 }), /opacity must be a whole number from 0 to 100/],
  ['a missing field', edited({ keyColor: undefined }), /keyColor is missing/],
  ['a bad background', edited({ background: { type: 'color', value: 'red' } }), /background\.value must be/],
  ['unknown artwork', edited({ background: { type: 'artwork', value: 'sea/nowhere' } }), /sea\/nowhere/],
  ['a photo skin with no photo', edited({ media: undefined }), /holds no photo/],
  ['bad base64', edited({ media: { base64: 'not*base64' } }), /not valid base64/],
  ['a photo that is a video', withPhoto(sample('clip.gif')), /not a JPEG, PNG or WebP/],
  ['a photo with no picture', withPhoto(sample('photo.jpg').subarray(0, 30)), /photo is damaged/],
  ['a video skin with no video', entries['skin.json'], /Import the zip file/],
  ['a video with no picture', withVideo(sample('sound-only.mp4')), /has no picture/],
  ['half a video', withVideo(sample('clip.mp4').subarray(0, 900)), /video is damaged/],
  [
    'two videos',
    zipSync({ ...entries, 'b.gif': sample('clip.gif') }),
    /one video beside the skin, and it holds 2/,
  ],
  [
    'two skins',
    zipSync({ 'a.json': PHOTO_FILE, 'b.json': PHOTO_FILE }),
    /one skin \.json file, and it holds 2/,
  ],
  ['zips in zips in zips', zipSync({ a: zipSync({ b: VIDEO_FILE }) }), /holds none/],
  ['one changed bit in the video', flipped(VIDEO_FILE, 1200), /zip file is damaged/],
  ['Zip64', misstating(VIDEO_FILE, 24, 0xffffffff), /Zip64/],
  ['a password', misstating(VIDEO_FILE, 8, 1), /has a password/],
  ['another compression', misstating(VIDEO_FILE, 8, 14 << 16), /unusual compression/],
  ['too much to unpack', misstating(DEFLATED_FILE, 24, MAX_FILE_BYTES), /unpacks to 50\.1 MB/],
  ['an entry larger than it says', misstating(DEFLATED_FILE, 24, 100), /zip file is damaged/],
])('%s is refused by name', async (_, bytes, message) => {
  const outcome = await outcomeOf(bytes);
  expect(outcome).toBeInstanceOf(Refusal);
  expect(outcome.message).toMatch(message);
});

test('a file over 50 MB is refused without being read', async () => {
  const read = jest.fn();
  await expect(readSkinFile({ size: MAX_FILE_BYTES + 1, read })).rejects.toThrow(/50\.1 MB.*50 MB at most/);
  expect(read).not.toHaveBeenCalled();
});

test.each([
  ['photo', 'jpeg', 4097],
  ['photo', 'png', 4097],
  ['photo', 'webp', 4097],
  ['video', 'gif', 2049],
])('a %s (%s) is refused from %i pixels a side', async (type, format, width) => {
  const fileOf = async (side) => {
    const create = { width: side, height: 2, channels: 3, background: '#123456' };
    return exported(
      skinWith(type, `a.${format}`),
      new Uint8Array(await sharp({ create }).toFormat(format).toBuffer()),
    );
  };
  expect((await outcomeOf(await fileOf(width))).message).toMatch(`too large to show: ${width} × 2`);
  expect(await outcomeOf(await fileOf(width - 1))).toHaveProperty('skin');
});

test.each([
  ['JSON', PHOTO_FILE.subarray(0, -1)],
  ['zip', VIDEO_FILE],
])('a %s file cut at any byte is refused as incomplete', async (_, file) => {
  for (let length = 2; length < file.length; length++) {
    expect((await outcomeOf(file.subarray(0, length))).message).toMatch(/incomplete/);
  }
});

describe('fuzzing gives a valid skin or a refusal, and nothing else', () => {
  const check = (files) =>
    fc.assert(
      fc.asyncProperty(files, async (bytes) => {
        const outcome = await outcomeOf(bytes);
        if (outcome instanceof Error) return expect(outcome).toBeInstanceOf(Refusal);
        expect(v.parse(SkinSchema, outcome.skin)).toEqual(outcome.skin);
        return expect(outcome.skin).toMatchObject({
          builtIn: false,
          premium: true,
          background: { localUri: null },
        });
      }),
      { seed: 20270106, numRuns: 1500 },
    );

  const splice = fc.tuple(fc.nat(), fc.nat(4), fc.uint8Array({ maxLength: 4 }), fc.boolean());
  const mutated = (...files) =>
    fc
      .tuple(fc.constantFrom(...files), fc.array(splice, { minLength: 1, maxLength: 4 }))
      .map(([file, splices]) => {
        const bytes = Array.from(file);
        for (const [at, removed, added, inPlace] of splices) {
          bytes.splice(at % bytes.length, inPlace ? added.length : removed, ...added);
        }
        return Uint8Array.from(bytes);
      });

  test('with damaged files', () => check(mutated(PHOTO_FILE, VIDEO_FILE, DEFLATED_FILE)));

  test('with damaged media in sound files', () => {
    const videos = mutated(...['clip.mp4', 'clip.webm', 'clip.gif'].map(sample)).map(withVideo);
    return check(fc.oneof(videos, mutated(sample('photo.jpg')).map(withPhoto)));
  });

  test('with any value in any field', () => {
    const names = fc.constantFrom(...Object.keys(fields), '__proto__', 'base64');
    return check(fc.dictionary(names, fc.jsonValue(), { minKeys: 1, maxKeys: 2 }).map(edited));
  });
});
