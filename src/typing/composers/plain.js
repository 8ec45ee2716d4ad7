/** Letters exactly as typed. It is also what every other composer does for the methods that it leaves out. */
export const createPlainComposer = ({ field }) => ({
  type({ text, replaces }) {
    if (!replaces) field.commit(text);
    else if (field.before.endsWith(replaces))
      field.replace({ before: replaces.length, text, otherwise: text });
    else {
      // A terminal has no mirror, and takes its deletions as keys.
      field.backspace();
      field.commit(text);
    }
  },
  pick: (text) => field.commit(text),
  backspace: () => false,
  enter: () => false,
  endWord() {},
  settle: () => field.finish(),
  suggest: () => [],
  forget() {},
  prepare() {},
});
