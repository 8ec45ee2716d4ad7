// The file format of every dictionary: typed arrays that are read where they lie.
//   header    magic, file size, section count (a little-endian uint32 each), format name
//   table     a section: name, type, byte offset, element count
//   sections  each aligned to four bytes
//   digest    the SHA-256 of everything before it, which the dictionaries service checks
export const MAGIC = 0x54434944;
export const NAME_BYTES = 24;
export const HEADER_BYTES = 12 + NAME_BYTES;
export const ROW_BYTES = NAME_BYTES + 12;
export const DIGEST_BYTES = 32;
export const TYPES = [Uint8Array, Int8Array, Uint16Array, Int16Array, Uint32Array, Int32Array, Float32Array];

const readName = (bytes, at) =>
  String.fromCharCode(...bytes.subarray(at, at + NAME_BYTES)).replace(/\0+$/, '');

/** Returns the sections by name, as views on `source`. Throws unless it is a whole file of that format. */
export function openContainer(source, format) {
  const bytes = source.byteOffset % 4 === 0 ? source : new Uint8Array(source);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const number = (at) => view.getUint32(at, true);
  const check = (isSound) => {
    if (!isSound) throw new Error(`This is not a whole "${format}" dictionary.`);
  };

  check(bytes.length >= HEADER_BYTES && number(0) === MAGIC && number(4) === bytes.length);
  check(readName(bytes, 12) === format);
  const tableEnd = HEADER_BYTES + number(8) * ROW_BYTES;
  check(tableEnd <= bytes.length);

  const sections = {};
  for (let row = HEADER_BYTES; row < tableEnd; row += ROW_BYTES) {
    const Type = TYPES[number(row + NAME_BYTES)];
    const offset = number(row + NAME_BYTES + 4);
    const length = number(row + NAME_BYTES + 8);
    check(Type && offset % 4 === 0 && offset + length * Type.BYTES_PER_ELEMENT <= bytes.length);
    sections[readName(bytes, row)] = new Type(bytes.buffer, bytes.byteOffset + offset, length);
  }
  return sections;
}
