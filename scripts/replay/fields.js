// A scenario's field, as Android would describe it and as its app would behave.
import { EditorAction, ImeOptions, InputType } from '../../modules/keyboard-host/constants';

const text = (variation) => InputType.CLASS_TEXT | variation;

export const FIELD_TYPES = {
  text: text(InputType.TEXT_FLAG_MULTI_LINE),
  email: text(InputType.TEXT_VARIATION_EMAIL_ADDRESS),
  url: text(InputType.TEXT_VARIATION_URI),
  number: InputType.CLASS_NUMBER,
  phone: InputType.CLASS_PHONE,
  date: InputType.CLASS_DATETIME | InputType.DATETIME_VARIATION_DATE,
  password: text(InputType.TEXT_VARIATION_PASSWORD),
  visiblePassword: text(InputType.TEXT_VARIATION_VISIBLE_PASSWORD),
  webPassword: text(InputType.TEXT_VARIATION_WEB_PASSWORD),
  pin: InputType.CLASS_NUMBER | InputType.NUMBER_VARIATION_PASSWORD,
  terminal: InputType.NULL,
};

export const CAPS = {
  none: 0,
  sentences: InputType.TEXT_FLAG_CAP_SENTENCES,
  words: InputType.TEXT_FLAG_CAP_WORDS,
  characters: InputType.TEXT_FLAG_CAP_CHARACTERS,
};

export const ACTIONS = {
  none: EditorAction.NONE,
  go: EditorAction.GO,
  search: EditorAction.SEARCH,
  send: EditorAction.SEND,
  next: EditorAction.NEXT,
  done: EditorAction.DONE,
};

export const FLAGS = {
  incognito: { imeOptions: ImeOptions.FLAG_NO_PERSONALIZED_LEARNING },
  noEnterAction: { imeOptions: ImeOptions.FLAG_NO_ENTER_ACTION },
  noSuggestions: { inputType: InputType.TEXT_FLAG_NO_SUGGESTIONS },
};

export const LATE_MS = 400;

export const APPS = {
  prompt: () => ({}),
  late() {
    let reports = 0;
    return { reportDelay: () => LATE_MS, dropsReport: () => ++reports % 3 === 0 };
  },
  uppercases: () => ({ rewrite: (typed) => typed.replace(/./gu, sameLengthCapital) }),
  unreadable: () => ({ unreadable: true }),
};

// The cursor keeps its offset, so a letter such as ß must not grow.
const sameLengthCapital = (letter) =>
  letter.toUpperCase().length === letter.length ? letter.toUpperCase() : letter;

export function describeField({ type, caps, action, flags }) {
  const bits = (name) => flags.reduce((all, flag) => all | (FLAGS[flag][name] ?? 0), 0);
  const isText = (FIELD_TYPES[type] & InputType.MASK_CLASS) === InputType.CLASS_TEXT;
  return {
    inputType: FIELD_TYPES[type] | (isText ? CAPS[caps] | bits('inputType') : 0),
    imeOptions: ACTIONS[action] | bits('imeOptions'),
  };
}

export const actionName = (id) => Object.keys(ACTIONS).find((name) => ACTIONS[name] === id);
