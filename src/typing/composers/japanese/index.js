export const createJapaneseComposer = ({ field }) => ({
  type: ({ text }) => field.commit(text),
  backspace: () => false,
  enter: () => false,
  settle() {},
});
