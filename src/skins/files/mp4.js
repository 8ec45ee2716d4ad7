import { sliceOf, viewOf } from './source';

const MAX_BOXES = 64;

const fourLetters = (view, at) => String.fromCharCode(...[0, 1, 2, 3].map((i) => view.getUint8(at + i)));

/** The boxes directly inside `source`, up to the first that does not fit. */
async function boxesIn(source) {
  const boxes = [];
  for (let at = 0; at + 8 <= source.size && boxes.length < MAX_BOXES;) {
    const head = await viewOf(source, at, 16);
    const stated = head.getUint32(0);
    const isLong = stated === 1;
    const size = isLong ? head.getUint32(8) * 2 ** 32 + head.getUint32(12) : stated || source.size - at;
    const headSize = isLong ? 16 : 8;
    if (size < headSize || at + size > source.size) break;
    boxes.push({ type: fourLetters(head, 4), body: sliceOf(source, at + headSize, size - headSize) });
    at += size;
  }
  return boxes;
}

function bodyOf(boxes, type) {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new Error(`No ${type} box`);
  return box.body;
}

/** The size of the video track of an MP4, MOV or 3GP file. Throws when it is cut short or has none. */
export async function mp4Size(source) {
  const top = await boxesIn(source);
  bodyOf(top, 'mdat');
  for (const { type, body } of await boxesIn(bodyOf(top, 'moov'))) {
    if (type !== 'trak') continue;
    const track = await boxesIn(body);
    const handler = await viewOf(bodyOf(await boxesIn(bodyOf(track, 'mdia')), 'hdlr'), 8, 4);
    if (fourLetters(handler, 0) !== 'vide') continue;
    const header = bodyOf(track, 'tkhd');
    const size = await viewOf(header, header.size - 8, 8);
    return { width: size.getUint16(0), height: size.getUint16(4) };
  }
  throw new Error('No video track');
}
