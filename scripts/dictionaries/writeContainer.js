import { createHash } from 'node:crypto';
import {
  DIGEST_BYTES,
  HEADER_BYTES,
  MAGIC,
  NAME_BYTES,
  ROW_BYTES,
  TYPES,
} from '../../src/typing/suggestions/container';

const aligned = (size) => Math.ceil(size / 4) * 4;

function writeName(file, name, at) {
  if (!/^[\w-]+$/.test(name) || name.length > NAME_BYTES) {
    throw new Error(`"${name}" must be 1 to ${NAME_BYTES} letters, digits or hyphens.`);
  }
  file.write(name, at, 'latin1');
}

/** Packs named typed arrays into the bytes that `openContainer(bytes, format)` reads. */
export function writeContainer(format, sections) {
  const entries = Object.entries(sections);
  let offset = HEADER_BYTES + entries.length * ROW_BYTES;
  const end = entries.reduce((size, [, array]) => size + aligned(array.byteLength), offset);
  const file = Buffer.alloc(end + DIGEST_BYTES);
  file.writeUInt32LE(MAGIC, 0);
  file.writeUInt32LE(file.length, 4);
  file.writeUInt32LE(entries.length, 8);
  writeName(file, format, 12);

  entries.forEach(([name, array], index) => {
    const type = TYPES.findIndex((Type) => Type.name === array[Symbol.toStringTag]);
    if (type < 0) throw new Error(`Section "${name}" is not a supported typed array.`);
    const row = HEADER_BYTES + index * ROW_BYTES;
    writeName(file, name, row);
    file.writeUInt32LE(type, row + NAME_BYTES);
    file.writeUInt32LE(offset, row + NAME_BYTES + 4);
    file.writeUInt32LE(array.length, row + NAME_BYTES + 8);
    file.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
    offset += aligned(array.byteLength);
  });
  file.set(createHash('sha256').update(file.subarray(0, end)).digest(), end);
  return new Uint8Array(file.buffer, file.byteOffset, file.length);
}
