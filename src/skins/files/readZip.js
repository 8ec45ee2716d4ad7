// fflate reads a zip either whole, which blocks, or by scanning for signatures, which also turn up inside
// videos, and it checks no checksums. So the directory is read here and fflate inflates the entries.
import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import { MAX_FILE_BYTES, inMegabytes } from './format';
import { CUT_SHORT, Refusal } from './Refusal';
import { SMALL_CHUNK, eachChunk, sliceOf, sourceOf, viewOf } from './source';

const END = { signature: 0x06054b50, size: 22, maxComment: 0xffff };
const DIRECTORY_ENTRY = { signature: 0x02014b50, size: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const METHOD = { stored: 0, deflated: 8 };
// What a field holds when its real value is in a Zip64 record.
const IN_ZIP64 = 0xffffffff;
const MAX_ENTRIES = 100;
// Deflate expands up to a thousandfold, so this bounds the work of one step.
const INFLATE_CHUNK = 4 * 1024;

const damaged = () => new Refusal('The zip file is damaged. Download or export it again.');

const zip64 = () => new Refusal('The zip file is in the Zip64 format. Zip the skin again as a plain zip.');

export const isZip = async (source) => strFromU8(await source.read(0, 2), true) === 'PK';

async function headerAt(source, at, { signature, size }) {
  if (at + size > source.size) throw damaged();
  const header = await viewOf(source, at, size);
  if (header.getUint32(0, true) !== signature) throw damaged();
  return header;
}

async function findDirectory(source) {
  const length = Math.min(source.size, END.size + END.maxComment);
  const tail = await viewOf(source, source.size - length, length);
  for (let at = length - END.size; at >= 0; at--) {
    if (tail.getUint32(at, true) === END.signature) {
      return { count: tail.getUint16(at + 10, true), start: tail.getUint32(at + 16, true) };
    }
  }
  throw new Refusal(CUT_SHORT);
}

/** Lists a zip's entries without unpacking any. Their names are only ever compared, never opened. */
export async function listZip(source) {
  const { count, start } = await findDirectory(source);
  if (start === IN_ZIP64) throw zip64();
  if (count > MAX_ENTRIES) throw new Refusal(`This is not a skin file: the zip holds ${count} files.`);

  const entries = [];
  for (let at = start; entries.length < count;) {
    const header = await headerAt(source, at, DIRECTORY_ENTRY);
    const nameLength = header.getUint16(28, true);
    at += DIRECTORY_ENTRY.size;
    entries.push({
      name: strFromU8(await source.read(at, nameLength), true).replace(/\\/g, '/'),
      encrypted: Boolean(header.getUint16(8, true) & 1),
      method: header.getUint16(10, true),
      crc: header.getUint32(16, true),
      packedSize: header.getUint32(20, true),
      size: header.getUint32(24, true),
      offset: header.getUint32(42, true),
    });
    at += nameLength + header.getUint16(30, true) + header.getUint16(32, true);
  }

  if (entries.some(({ size }) => size === IN_ZIP64)) throw zip64();
  const unpacked = entries.reduce((sum, entry) => sum + entry.size, 0);
  if (unpacked > MAX_FILE_BYTES) {
    throw new Refusal(
      `The skin file unpacks to ${inMegabytes(unpacked)}. The limit is ${inMegabytes(MAX_FILE_BYTES)}.`,
    );
  }
  return entries;
}

async function inflate(packed, size) {
  const bytes = new Uint8Array(size);
  let length = 0;
  // An entry that understates its size overflows `bytes`, which throws.
  const inflater = new Inflate((piece) => {
    bytes.set(piece, length);
    length += piece.length;
  });
  const push = (chunk, final) => {
    try {
      inflater.push(chunk, final);
    } catch {
      throw damaged();
    }
  };
  await eachChunk(packed, (chunk) => push(chunk, false), INFLATE_CHUNK);
  push(new Uint8Array(0), true);
  return sourceOf(bytes);
}

async function checksumOf(source) {
  let crc = 0;
  await eachChunk(source, (chunk) => (crc = crc32(chunk, crc)), SMALL_CHUNK);
  return crc >>> 0;
}

/** An entry's checked content, as a source. A stored entry stays where it is on disk. */
export async function openEntry(source, entry) {
  if (entry.encrypted) throw new Refusal('The zip file has a password. Zip the skin again without one.');
  if (!Object.values(METHOD).includes(entry.method)) {
    throw new Refusal('The zip file uses an unusual compression. Zip the skin again with Deflate or none.');
  }
  const header = await headerAt(source, entry.offset, LOCAL_HEADER);
  const start = entry.offset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  if (start + entry.packedSize > source.size) throw damaged();

  const packed = sliceOf(source, start, entry.packedSize);
  const content = entry.method === METHOD.stored ? packed : await inflate(packed, entry.size);
  if ((await checksumOf(content)) !== entry.crc) throw damaged();
  return content;
}
