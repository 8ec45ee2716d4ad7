export const createPinyinComposer = ({ field }) => ({
  type: ({ text }) => field.commit(text),
  backspace: () => false,
  enter: () => false,
  settle() {},
});
