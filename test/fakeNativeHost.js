import { applyEdits, readAround } from '../modules/keyboard-host/applyEdits';
import { EditorAction, InputType } from '../modules/keyboard-host/constants';
import { declaredModule } from './androidSources';

const IS_A = {
  Int: Number.isInteger,
  Double: Number.isFinite,
  Boolean: (value) => typeof value === 'boolean',
  String: (value) => typeof value === 'string',
};

const PHONE = {
  shown: false,
  night: false,
  locked: false,
  touchExploration: false,
  screenWidth: 412,
  screenHeight: 892,
  insetLeft: 0,
  insetRight: 0,
  insetBottom: 24,
};

const TEXT_FIELD = {
  inputType: InputType.CLASS_TEXT | InputType.TEXT_FLAG_CAP_SENTENCES,
  imeOptions: EditorAction.DONE,
  actionId: 0,
  actionLabel: null,
  selectionStart: 0,
  selectionEnd: 0,
  restarting: false,
  acceptsImages: false,
};

/**
 * A fake of the Kotlin module, and the phone around it. `native` has exactly the functions and events that
 * the Kotlin declares, and throws on arguments that Expo would refuse. `phone` is for the test to drive.
 */
export function createFakeNativeHost() {
  const declared = declaredModule();
  const listeners = new Set();
  const emit = (name, payload) =>
    [...listeners].forEach((entry) => entry.name === name && entry.listener(payload));
  const state = { field: null, environment: PHONE };
  let fieldCount = 0;
  let editor;

  const phone = {
    calls: [],
    status: { enabled: true, selected: true },
    emit,
    text: () => editor.text,
    setEnvironment(changes) {
      state.environment = { ...state.environment, ...changes };
      emit('environment', state.environment);
    },
    /** Focuses a new, empty field and shows the keyboard. */
    focus(traits) {
      editor = { text: '', start: 0, end: 0, composingStart: -1, composingEnd: -1 };
      state.field = { ...TEXT_FIELD, ...traits, id: ++fieldCount };
      emit('field', { field: state.field });
      phone.setEnvironment({ shown: true });
    },
  };

  const behaviour = {
    getState: () => ({ ...state }),
    getStatus: () => phone.status,
    commitImage: (fieldId) => fieldId === state.field?.id && state.field.acceptsImages,
    edit(fieldId, editsJson) {
      if (fieldId !== state.field?.id) return;
      editor = applyEdits(editor, JSON.parse(editsJson));
      const { start, end, composingStart, composingEnd } = editor;
      emit('selection', { fieldId, start, end, composingStart, composingEnd });
    },
    read: (fieldId, reach) => (fieldId === state.field?.id ? readAround(editor, reach) : null),
  };

  const native = {
    addListener(name, listener) {
      if (!declared.events.includes(name)) throw new Error(`Kotlin declares no event "${name}".`);
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  };

  for (const [name, { async, parameters }] of Object.entries(declared.functions)) {
    native[name] = (...args) => {
      if (args.length !== parameters.length || parameters.some((type, index) => !IS_A[type](args[index]))) {
        throw new TypeError(`${name} takes (${parameters}), not ${JSON.stringify(args)}.`);
      }
      phone.calls.push([name, ...args]);
      const run = () => behaviour[name]?.(...args) ?? null;
      return async ? Promise.resolve().then(run) : run();
    };
  }

  return { name: declared.name, native, phone };
}
