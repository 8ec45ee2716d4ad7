import { createEnglishComposer } from '../../composers/english';
import { QWERTY } from '../rows';

/** A tap types the first text and more taps go round; flicks reach the rest, with the digit downwards. */
function keypadKey(label, digit) {
  const texts = [...label];
  const [, left, up, right] = texts;
  return {
    label,
    cycle: [...texts, digit].join(' '),
    flicks: { left, up, ...(right && { right }), down: digit },
  };
}

export const layouts = {
  qwerty: {
    rows: QWERTY,
    more: {
      a: 'à á â ä æ ã å ā',
      c: 'ç ć č',
      e: 'é è ê ë ē',
      i: 'í î ï ì ī',
      n: 'ñ ń',
      o: 'ó ô ö ò œ ø õ ō',
      s: 'ß ś š',
      u: 'ú û ü ù ū',
      y: 'ÿ ý',
      z: 'ž ź ż',
    },
    upper: { ß: 'ẞ' },
    composer: createEnglishComposer,
  },
  '12key': {
    grid: [
      [keypadKey('@-_/', '1'), keypadKey('abc', '2'), keypadKey('def', '3')],
      [keypadKey('ghi', '4'), keypadKey('jkl', '5'), keypadKey('mno', '6')],
      [keypadKey('pqrs', '7'), keypadKey('tuv', '8'), keypadKey('wxyz', '9')],
      [
        'shift',
        keypadKey(`'":;`, '0'),
        { label: '.,?!', cycle: '. , ? !', flicks: { left: ',', up: '?', right: '!' } },
      ],
    ],
    composer: createEnglishComposer,
  },
};
