import { bottomRow, commaKey, periodKey } from './bottomRow';
import { BACKSPACE_KEY, LAYER_KEYS, characterKey, punctuationKey, split } from './keys';
import { DIGITS } from './letterRows';
import { typewriterRows } from './rows';

const CURRENCIES = split('$ € £ ¥ ¢ ₹');

const CHOICES = {
  1: '¹ ½ ¼',
  2: '²',
  3: '³ ¾',
  '#': '№',
  '-': '– — ·',
  '+': '±',
  '(': '[ { <',
  ')': '] } >',
  '*': '† ‡',
  '"': '“ ” „ « »',
  "'": '‘ ’ ‚ ‹ ›',
  '!': '¡',
  '?': '¿',
  '=': '≠ ≈',
  '%': '‰',
};

const symbolKeys = (labels) => split(labels).map((label) => characterKey(label, split(CHOICES[label])));

export function digitKeys(definition) {
  const ownDigits = split(definition.digits);
  return DIGITS.map((digit, index) =>
    characterKey(digit, [...split(ownDigits[index]), ...split(CHOICES[digit])]),
  );
}

export function symbolRows(definition, options) {
  const currency = definition.currency ?? '$';
  const currencyKey = characterKey(
    currency,
    CURRENCIES.filter((other) => other !== currency),
  );
  const keyRows = [
    digitKeys(definition),
    [...symbolKeys('@ #'), currencyKey, ...symbolKeys('_ & - + ( ) /')],
    symbolKeys(`* " ' : ; ! ?`),
  ];
  const prose = { variant: 'text' };
  return [
    ...typewriterRows(keyRows, LAYER_KEYS.moreSymbols, BACKSPACE_KEY, options),
    bottomRow(LAYER_KEYS.letters, commaKey(definition, prose), periodKey(definition, prose), options),
  ];
}

export function moreSymbolRows(definition, options) {
  const keyRows = ['~ ` | • √ π ÷ × § ¶', '£ ¢ € ¥ ^ ° = { } \\', '% © ® ™ … [ ]'].map(symbolKeys);
  const [less, greater] = [punctuationKey('<', split('≤ «')), punctuationKey('>', split('≥ »'))];
  return [
    ...typewriterRows(keyRows, LAYER_KEYS.symbols, BACKSPACE_KEY, options),
    bottomRow(LAYER_KEYS.letters, less, greater, options),
  ];
}
