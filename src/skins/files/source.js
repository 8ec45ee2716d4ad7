// A source is `{ size, read(start, length) -> Promise<Uint8Array> }`: a file that is never held whole.
import { MEGABYTE } from './format';

const SLICE_MS = 8;

/** The chunk for work that loops over bytes in JavaScript, which Hermes does slowly. */
export const SMALL_CHUNK = 48 * 1024;

export const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (start, length) => bytes.subarray(start, start + length),
});

export const sliceOf = (source, offset, size) => ({
  size,
  read: (start, length) => source.read(offset + start, Math.max(0, Math.min(length, size - start))),
});

export async function viewOf(source, start, length) {
  const bytes = await source.read(start, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Visits every chunk in order. The keyboard shares this thread, so it gets a turn every few milliseconds. */
export async function eachChunk(source, visit, chunkSize = MEGABYTE) {
  const blockSize = MEGABYTE - (MEGABYTE % chunkSize);
  let restedAt = Date.now();
  for (let start = 0; start < source.size; start += blockSize) {
    const block = await source.read(start, Math.min(blockSize, source.size - start));
    for (let at = 0; at < block.length; at += chunkSize) {
      await visit(block.subarray(at, at + chunkSize));
      if (Date.now() - restedAt >= SLICE_MS) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        restedAt = Date.now();
      }
    }
  }
}
