export function createEnglishComposer({ field }) {
  return {
    type({ text, replaces }) {
      if (replaces) field.replace({ before: replaces.length, text, otherwise: text });
      else field.commit(text);
    },
    backspace: () => false,
    enter: () => false,
    settle() {},
  };
}
