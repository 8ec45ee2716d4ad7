const LARGEST = 17;
const SMALLEST = 12;
const KEPT_AT_START = 2;

// A guess in ems, on the wide side: measuring text would cost a second layout on every keystroke.
function widthOf(text) {
  let ems = 0;
  for (const character of text) {
    if ("fijlrtI'“”".includes(character)) ems += 0.31;
    else if ('mwMW'.includes(character)) ems += 0.88;
    else ems += character === character.toLowerCase() && character !== '…' ? 0.55 : 0.66;
  }
  return ems;
}

/** A long word shrinks to fit `room` dp, and then loses its middle: suggestions differ in their endings. */
export function fitWord(word, room) {
  const fontSize = Math.floor(room / widthOf(word));
  if (fontSize >= SMALLEST) return { label: word, fontSize: Math.min(LARGEST, fontSize) };

  const characters = [...word];
  const start = `${characters.splice(0, KEPT_AT_START).join('')}…`;
  let end = characters.pop() ?? '';
  while (characters.length > 1 && widthOf(start + characters.at(-1) + end) * SMALLEST <= room) {
    end = characters.pop() + end;
  }
  return { label: start + end, fontSize: SMALLEST };
}
