import { strFromU8, strToU8 } from 'fflate';
import { Refusal } from './Refusal';
import { SMALL_CHUNK, eachChunk, sourceOf } from './source';

const HALF_AN_ESCAPE = /\\(u[0-9a-f]{0,3})?$/i;

export const base64Length = (size) => Math.ceil(size / 3) * 4;

/** SMALL_CHUNK is a multiple of three, so only the last piece is padded. */
export const writeBase64 = (source, write) =>
  eachChunk(source, (chunk) => write(strToU8(btoa(strFromU8(chunk, true)), true)), SMALL_CHUNK);

/** Decodes the inside of a JSON string piece by piece. JSON writers may escape /, + and =, or wrap lines. */
export function createBase64Reader(maxLength) {
  const bytes = new Uint8Array(Math.ceil((maxLength * 3) / 4));
  let size = 0;
  let escaped = '';
  let letters = '';

  function decode(text, final) {
    escaped += text;
    const whole = escaped.length - (final ? 0 : (HALF_AN_ESCAPE.exec(escaped.slice(-5))?.[0].length ?? 0));
    letters += JSON.parse(`"${escaped.slice(0, whole)}"`).replace(/\s/g, '');
    escaped = escaped.slice(whole);

    const quartets = final ? letters.length : letters.length - (letters.length % 4);
    const decoded = strToU8(atob(letters.slice(0, quartets)), true);
    letters = letters.slice(quartets);
    bytes.set(decoded, size);
    size += decoded.length;
  }

  return {
    push(text, final) {
      try {
        decode(text, final);
      } catch {
        throw new Refusal('The photo in the skin file is damaged: it is not valid base64.');
      }
    },
    source: () => sourceOf(bytes.subarray(0, size)),
  };
}
