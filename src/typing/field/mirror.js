/** How much text is read and kept on each side of the cursor. */
export const REACH = 512;
// With less than this in hand, a word or a sentence end may lie outside the window.
const ENOUGH = 48;

/** What the keyboard believes the field holds: a bounded window around the cursor. Positions are -1 when unknown. */
export function createMirror() {
  const mirror = {
    composing: '',

    /** Knows only where the selection is. */
    reset(start = -1, end = start) {
      mirror.before = mirror.after = mirror.selected = mirror.composing = '';
      mirror.place(start, end);
      mirror.reachesStart = mirror.start === 0;
      mirror.reachesEnd = false;
      mirror.wasRead = false;
    },

    place(start, end) {
      mirror.start = Math.min(start, end);
      mirror.end = Math.max(start, end);
    },

    hasSelection: () => mirror.start !== mirror.end || mirror.selected !== '',
    isKnown: () => mirror.reachesStart || (mirror.wasRead && mirror.before.length >= ENOUGH),

    /** Whether the next character on one side is so near the window's edge that the read may have cut it. */
    mayBeCut: (forwards) =>
      forwards
        ? mirror.wasRead && !mirror.reachesEnd && mirror.after.length < ENOUGH
        : mirror.wasRead && !mirror.isKnown(),

    /** Swaps the selection, and some units on each side of it, for new text. */
    splice(before, after, text) {
      mirror.before = mirror.before.slice(0, mirror.before.length - before) + text;
      mirror.after = mirror.after.slice(after);
      mirror.selected = '';
      mirror.end = mirror.start = mirror.start < 0 ? -1 : mirror.start - before + text.length;
      if (mirror.before.length > 2 * REACH) {
        mirror.before = mirror.before.slice(-REACH);
        mirror.reachesStart = false;
      }
    },

    step(units) {
      if (units > 0) return mirror.splice(0, units, mirror.after.slice(0, units));
      mirror.after = mirror.before.slice(units) + mirror.after;
      mirror.splice(-units, 0, '');
      if (mirror.after.length > 2 * REACH) {
        mirror.after = mirror.after.slice(0, REACH);
        mirror.reachesEnd = false;
      }
    },

    /** Whether the field's answer leaves true what the mirror held near the cursor, letter case aside. */
    agreesWith({ before, selected }) {
      if (selected !== mirror.selected) return false;
      // The far edge is left out, since a read may cut an emoji there.
      const near = mirror.before.slice(-REACH / 2);
      const [held, found] = [near.toUpperCase(), before.toUpperCase()];
      return mirror.reachesStart && near === mirror.before ? found === held : found.endsWith(held);
    },

    /** Whether the field's answer tells nothing new. */
    holds: ({ before, selected, after }) =>
      mirror.wasRead &&
      after === mirror.after &&
      selected === mirror.selected &&
      mirror.before.endsWith(before),

    adopt({ before, selected, after }, reach) {
      Object.assign(mirror, { before, selected, after, wasRead: true });
      mirror.reachesStart = before.length < reach;
      mirror.reachesEnd = after.length < reach;
      if (!selected) mirror.end = mirror.start;
    },
  };
  mirror.reset();
  return mirror;
}
