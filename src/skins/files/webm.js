import { viewOf } from './source';

const HEAD_BYTES = 64 * 1024;
// Segment, Tracks, TrackEntry and Video: the elements that lead to a picture's size.
const PARENTS = [0x18538067, 0x1654ae6b, 0xae, 0xe0];
const SIDES = { 0xb0: 'width', 0xba: 'height' };

/** The size of a WebM file's video track. Throws when its head holds none. */
export async function webmSize(source) {
  const view = await viewOf(source, 0, HEAD_BYTES);
  let at = 0;
  const number = (length, start = 0) => {
    let value = start;
    for (const end = at + length; at < end; at++) value = value * 256 + view.getUint8(at);
    return value;
  };
  // An id or a length says by its leading zeros how many more bytes it has.
  const extraBytes = () => Math.clz32(view.getUint8(at)) - 24;

  const size = {};
  while (!size.width || !size.height) {
    const id = number(extraBytes() + 1);
    const extra = extraBytes();
    const length = number(extra, number(1) & (0x7f >> extra));
    if (SIDES[id]) size[SIDES[id]] = number(length);
    else if (!PARENTS.includes(id)) at += length;
  }
  return size;
}
