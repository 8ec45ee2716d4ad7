import { strFromU8 } from 'fflate';
import { createBase64Reader } from './base64';
import { CUT_SHORT, Refusal } from './Refusal';
import { SMALL_CHUNK, eachChunk } from './source';

const PHOTO_START = /"base64"\s*:\s*"/;
const MAX_FIELDS_LENGTH = 256 * 1024;

// A brace, after any byte-order mark and white space, in UTF-8 or UTF-16. The latter gets its own refusal.
const OPENS_OBJECT = /^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)?[\s\0]*\{/;

const notSkin = () => new Refusal('This is not a skin file: it is neither a skin’s JSON nor a zip.');
const notUtf8 = () => new Refusal('The skin file is not UTF-8 text. Save it as UTF-8.');

async function checkStart(source) {
  if (source.size === 0) throw new Refusal('The file is empty.');
  const start = strFromU8(await source.read(0, 256), true);
  if (!OPENS_OBJECT.test(start)) throw notSkin();
  if (start.includes('\0')) throw notUtf8();
}

function eachText(source, visit) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (chunk) => {
    try {
      return decoder.decode(chunk, { stream: true });
    } catch {
      throw notUtf8();
    }
  };
  return eachChunk(source, (chunk) => visit(decode(chunk)), SMALL_CHUNK);
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (text.split('{').length > text.split('}').length) throw new Refusal(CUT_SHORT);
    throw new Refusal(`The skin file is not valid JSON: ${error.message.replace(/\s+/g, ' ')}`);
  }
}

/**
 * Reads a manifest as `{ fields, photo }`. JSON.parse cannot pause, so the photo's base64, which may be
 * nearly all of 50 MB, is lifted out and decoded as it streams by, and only the rest is parsed.
 */
export async function readManifest(source) {
  await checkStart(source);
  let rest = '';
  let photo = null;
  let inPhoto = false;

  function take(text) {
    if (inPhoto) {
      const end = text.indexOf('"');
      inPhoto = end < 0;
      photo.push(inPhoto ? text : text.slice(0, end), !inPhoto);
      if (!inPhoto) take(text.slice(end));
      return;
    }
    rest += text;
    const start = !photo && PHOTO_START.exec(rest);
    if (start) {
      const lifted = rest.slice(start.index + start[0].length);
      rest = rest.slice(0, rest.length - lifted.length);
      photo = createBase64Reader(source.size);
      inPhoto = true;
      take(lifted);
    }
    if (rest.length > MAX_FIELDS_LENGTH) throw notSkin();
  }

  await eachText(source, take);
  if (inPhoto) throw new Refusal(CUT_SHORT);
  const fields = parse(rest);
  return { fields, photo: fields.media?.base64 === '' ? (photo?.source() ?? null) : null };
}
