// Turns Android's bit flags into names, once for each field.
import { EditorAction, ImeOptions, InputType, KeyCode } from '../../../modules/keyboard-host/constants';

const TEXT_VARIANTS = {
  [InputType.TEXT_VARIATION_URI]: 'url',
  [InputType.TEXT_VARIATION_EMAIL_ADDRESS]: 'email',
  [InputType.TEXT_VARIATION_WEB_EMAIL_ADDRESS]: 'email',
  [InputType.TEXT_VARIATION_PASSWORD]: 'password',
  [InputType.TEXT_VARIATION_VISIBLE_PASSWORD]: 'password',
  [InputType.TEXT_VARIATION_WEB_PASSWORD]: 'password',
};

// Names and places are mostly missing from a dictionary, and a filter matches what was typed.
const UNCORRECTED_VARIATIONS = [
  InputType.TEXT_VARIATION_PERSON_NAME,
  InputType.TEXT_VARIATION_POSTAL_ADDRESS,
  InputType.TEXT_VARIATION_FILTER,
];

const ACTIONS = {
  [EditorAction.GO]: { icon: 'go', name: 'Go' },
  [EditorAction.SEARCH]: { icon: 'search', name: 'Search' },
  [EditorAction.SEND]: { icon: 'send', name: 'Send' },
  [EditorAction.NEXT]: { icon: 'next', name: 'Next' },
  [EditorAction.DONE]: { icon: 'done', name: 'Done' },
  [EditorAction.PREVIOUS]: { icon: 'previous', name: 'Previous' },
};
const NEWLINE = { icon: 'enter', name: 'Enter', edit: null };
const ENTER_KEY = { ...NEWLINE, edit: { op: 'key', code: KeyCode.ENTER } };

function variantOf(inputType) {
  const variation = inputType & InputType.MASK_VARIATION;
  switch (inputType & InputType.MASK_CLASS) {
    case InputType.CLASS_TEXT:
      return TEXT_VARIANTS[variation] ?? 'text';
    case InputType.CLASS_NUMBER:
      return variation === InputType.NUMBER_VARIATION_PASSWORD ? 'pin' : 'number';
    case InputType.CLASS_PHONE:
      return 'phone';
    case InputType.CLASS_DATETIME:
      return 'date';
    default:
      // Some apps set a password variation and forget the class.
      return TEXT_VARIANTS[variation] === 'password' ? 'password' : 'terminal';
  }
}

function capitalsOf(inputType) {
  if (inputType & InputType.TEXT_FLAG_CAP_CHARACTERS) return 'characters';
  if (inputType & InputType.TEXT_FLAG_CAP_WORDS) return 'words';
  return inputType & InputType.TEXT_FLAG_CAP_SENTENCES ? 'sentences' : 'none';
}

/** What Enter shows, and the edit that it sends; a null edit is a newline. */
function enterOf({ inputType, imeOptions, actionId, actionLabel }, variant) {
  const action = imeOptions & ImeOptions.MASK_ACTION;
  const plain = variant === 'terminal' ? ENTER_KEY : NEWLINE;
  if (imeOptions & ImeOptions.FLAG_NO_ENTER_ACTION) return plain;
  if (actionLabel)
    return { icon: ACTIONS[action]?.icon ?? 'go', name: actionLabel, edit: { op: 'action', id: actionId } };
  if (ACTIONS[action]) return { ...ACTIONS[action], edit: { op: 'action', id: action } };
  // A single line that names no action is waiting for a real Enter key.
  const singleLine = !(inputType & InputType.TEXT_FLAG_MULTI_LINE);
  return action === EditorAction.UNSPECIFIED && singleLine ? ENTER_KEY : plain;
}

export function traitsOf(field) {
  const { inputType, imeOptions } = field;
  const variant = variantOf(inputType);
  const prose = variant === 'text';
  const suggests = prose && !(inputType & InputType.TEXT_FLAG_NO_SUGGESTIONS);
  return {
    variant,
    prose,
    suggests,
    corrects: suggests && !UNCORRECTED_VARIATIONS.includes(inputType & InputType.MASK_VARIATION),
    composes: prose || variant === 'email' || variant === 'url',
    secret: variant === 'password' || variant === 'pin',
    incognito: Boolean(imeOptions & ImeOptions.FLAG_NO_PERSONALIZED_LEARNING),
    capitals: prose ? capitalsOf(inputType) : 'none',
    enter: enterOf(field, variant),
  };
}

/** While nothing has the focus, the keyboard treats the app like a terminal: it reads and learns nothing. */
export const NO_FIELD = {
  id: -1,
  inputType: InputType.NULL,
  imeOptions: 0,
  selectionStart: -1,
  selectionEnd: -1,
};
