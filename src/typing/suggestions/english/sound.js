// Each rule rewrites spellings as the consonant sound that they stand for. They apply in order.
const RULES = [
  [/^[gkp]n/, 'n'],
  [/^wr/, 'r'],
  [/^ps/, 's'],
  [/m[bn]$/, 'm'],
  [/ph/g, 'f'],
  [/(?!^)gh|g(?=ns?$)/g, ''],
  [/t?ch|sh|(?:ss|[cst])i(?=[aou])|t(?=ur)/g, 'X'],
  [/th/g, 'T'],
  [/s?c(?=[eiy])|z/g, 's'],
  [/d?g(?=[eiy])/g, 'j'],
  [/x/g, 'ks'],
  [/qu/g, 'kw'],
  [/[cq]/g, 'k'],
  [/(?!^)h|w(?![aeiouy])/g, ''],
  [/(.)\1+/g, '$1'],
  [/^[aeiou]+/, 'A'],
  [/[aeiouy]/g, ''],
];

/** A rough sound for some letter keys, after Metaphone. People who misspell a word mostly keep its sound. */
export function soundOf(keys) {
  let sound = keys;
  for (let at = 0; at < RULES.length; at++) sound = sound.replace(RULES[at][0], RULES[at][1]);
  return sound;
}
