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

    /** Leaves the draft in the field: in its `closed` form if the cursor is still at its end, else as it stands. */
    settle(closed = draft.text) {
      const closes = closed !== draft.text && !field.hasSelection() && field.before.endsWith(draft.text);
      if (closes) field.replace({ before: draft.text.length, text: closed });
      else if (draft.text) field.finish();
      draft.text = '';
    },
  };
  return draft;
}
