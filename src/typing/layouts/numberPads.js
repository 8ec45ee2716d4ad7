import { BACKSPACE_KEY, SMALL_SPACE_KEY, characterKey, enterKey, punctuationKey, split } from './keys';
import { columnRow, sharedRow } from './rows';

const DIGIT_ROWS = ['1 2 3', '4 5 6', '7 8 9'];

const PADS = {
  number: { column: '+ * / %', lastRow: ', 0 .' },
  phone: { column: '+ ( ) ,', lastRow: '* 0 #' },
  date: { column: '/ : am pm', lastRow: ', 0 .' },
};

const PHONE_CHOICES = { 0: '+', ',': '; . /' };

export const hasNumberPad = (variant) => variant === 'pin' || variant in PADS;

export function numberPadRows(options) {
  const choicesOf = (label) => split(options.variant === 'phone' ? PHONE_CHOICES[label] : '');
  const keys = (labels, makeKey = characterKey) =>
    split(labels).map((label) => makeKey(label, choicesOf(label)));
  const enter = enterKey(options.enter);
  if (options.variant === 'pin') {
    return [...DIGIT_ROWS.map((labels) => keys(labels)), [BACKSPACE_KEY, ...keys('0'), enter]].map((row) =>
      sharedRow(row),
    );
  }
  const { column, lastRow } = PADS[options.variant];
  const starts = keys(column, punctuationKey);
  const ends = [punctuationKey('-'), SMALL_SPACE_KEY, BACKSPACE_KEY, enter];
  return [...DIGIT_ROWS, lastRow].map((labels, row) =>
    columnRow(starts[row], keys(labels), ends[row], options),
  );
}
