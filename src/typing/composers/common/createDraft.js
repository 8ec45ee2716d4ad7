/** What is being spelled, shown in the field as composing text until it is committed. */
export function createDraft(field) {
  const draft = {
    text: '',

    set(text) {
      draft.text = text;
      field.compose(text);
    },

    /** Puts `text` in the draft's place, and goes on composing `rest`. */
    commit(text, rest = '') {
      field.commit(text);
      draft.text = rest;
      if (rest) field.compose(rest);
    },

    /** Leaves the field's text as it stands. */
    settle() {
      if (draft.text) field.finish();
      draft.text = '';
    },
  };
  return draft;
}
