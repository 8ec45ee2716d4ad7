import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SAMPLE_SKIN, exported, padded, sample, skinWith } from '../../../test/skins/samples';
import { MAX_FILE_BYTES, MEGABYTE } from './format';
import { packSkinFile } from './packSkinFile';
import { readSkinFile } from './readSkinFile';
import { sourceOf } from './source';

const PHOTO_FILE = sample('version-1-photo.skin.json');
const VIDEO_FILE = sample('version-1-video.skin.zip');
const photoText = strFromU8(PHOTO_FILE);
const videoEntries = unzipSync(VIDEO_FILE);

// Base64 keeps a failed comparison of large media readable and quick.
const asText = (bytes) => Buffer.from(bytes).toString('base64');

async function read(file) {
  const { skin, media } = await readSkinFile(sourceOf(typeof file === 'string' ? strToU8(file) : file));
  return { skin, media: media && asText(await media.source.read(0, media.source.size)) };
}

const PHOTO = { skin: skinWith('photo'), media: asText(sample('photo.jpg')) };
const VIDEO = { skin: skinWith('video'), media: asText(sample('clip.mp4')) };

describe('version 1 files', () => {
  test('the kept samples still import', async () => {
    expect(await read(PHOTO_FILE)).toEqual(PHOTO);
    expect(await read(VIDEO_FILE)).toEqual(VIDEO);
  });

  test('a skin without media comes back with identical fields', async () => {
    expect(await read(await exported(SAMPLE_SKIN))).toEqual({ skin: SAMPLE_SKIN, media: null });
  });

  test.each([
    ['photo', 'a.jpg', padded('photo.jpg', 2 * MEGABYTE + 1)],
    ['video', 'a.mp4', padded('clip.mp4', 2 * MEGABYTE + 1)],
    ['video', 'a.webm', sample('clip.webm')],
    ['video', 'a.gif', sample('clip.gif')],
  ])('a %s (%s) comes back byte for byte', async (type, name, media) => {
    const file = await exported(skinWith(type, name), media);
    expect(await read(file)).toEqual({ skin: skinWith(type), media: asText(media) });
  });

  test('a video is stored uncompressed beside the manifest', async () => {
    const entries = [];
    const file = await exported(skinWith('video', 'a.mp4'), sample('clip.mp4'));
    unzipSync(file, { filter: ({ name, compression }) => entries.push([name, compression]) });
    expect(entries).toEqual([
      ['skin.json', 0],
      ['background.mp4', 0],
    ]);
  });

  test('a video that holds zip signatures survives', async () => {
    const video = padded('clip.mp4', 20000);
    video.set([0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6], 10000);
    expect((await read(await exported(skinWith('video', 'a.mp4'), video))).media).toBe(asText(video));
  });

  test.each([
    ['../../etc/passwd', 'etc-passwd.skin.json'],
    ['夕焼け 2', '夕焼け-2.skin.json'],
    ['🌅', 'My.skin.json'],
  ])('a skin named %s is exported as %s', (name, fileName) => {
    expect(packSkinFile({ ...SAMPLE_SKIN, name }, null).name).toBe(fileName);
  });

  test.each([
    ['video', MAX_FILE_BYTES],
    ['photo', 38 * MEGABYTE],
  ])('export refuses a %s that import would, before reading it', (type, size) => {
    expect(() => packSkinFile(skinWith(type, 'a.bin'), { size })).toThrow(/none over 50 MB can be imported/);
  });
});

describe('a file that passed through other hands gives the same skin', () => {
  const fields = JSON.parse(photoText);

  test.each([
    ['on one line', JSON.stringify(fields)],
    ['indented with tabs', JSON.stringify(fields, null, '\t')],
    ['with a byte-order mark and CRLF', `\ufeff${photoText.replaceAll('\n', '\r\n')}`],
    ['with upper-case colours', photoText.replace(/#\w{6}/g, (color) => color.toUpperCase())],
    ['with its keys reversed', JSON.stringify(Object.fromEntries(Object.entries(fields).reverse()))],
    ['with a field from a later release', JSON.stringify({ sparkle: { level: 3 }, ...fields })],
    ['zipped under another name', zipSync({ 'skins/dusk.txt': PHOTO_FILE })],
  ])('%s', async (_, file) => {
    expect(await read(file)).toEqual(PHOTO);
  });

  test('with its base64 wrapped and escaped, across many chunks', async () => {
    const photo = padded('photo.jpg', MEGABYTE);
    const escaped = asText(photo)
      .replace(/.{76}/g, '$&\\r\\n')
      .replaceAll('/', '\\/')
      .replaceAll('+', '\\u002B')
      .replaceAll('=', '\\u003d');
    expect((await read(photoText.replace(fields.media.base64, escaped))).media).toBe(asText(photo));
  });

  const { 'skin.json': manifest, 'background.mp4': video } = videoEntries;
  const clutter = { '__MACOSX/Dusk/._skin.json': strToU8('x'), 'Dusk/.DS_Store': strToU8('x') };

  test.each([
    ['zipped again inside a folder', { Dusk: videoEntries, ...clutter }],
    ['zipped with Windows paths', { 'Dusk\\skin.json': manifest, 'Dusk\\background.mp4': video }],
    ['with its entries renamed', { 'clip.MOV': video, 'Dusk.JSON': manifest, 'notes.txt': strToU8('x') }],
    ['zipped whole inside a folder', { Dusk: { 'dusk.skin.zip': VIDEO_FILE }, ...clutter }],
  ])('%s', async (_, entries) => {
    expect(await read(zipSync(entries))).toEqual(VIDEO);
  });
});

test('no path in a file is kept, and a file cannot make a skin built in or free', async () => {
  const background = {
    ...SAMPLE_SKIN.background,
    localUri: '../SQLite/keyboard.db',
    uri: 'file:///elsewhere',
  };
  const claims = {
    ...SAMPLE_SKIN,
    formatVersion: 1,
    builtIn: true,
    premium: false,
    genre: 'sea',
    background,
  };
  expect((await read(JSON.stringify(claims))).skin).toEqual(SAMPLE_SKIN);
});

test('other work gets its turn while a large file is read', async () => {
  const file = await exported(skinWith('photo', 'a.jpg'), padded('photo.jpg', 8 * MEGABYTE));
  let hadTurn = false;
  setTimeout(() => (hadTurn = true), 0);
  await readSkinFile(sourceOf(file));
  expect(hadTurn).toBe(true);
});
