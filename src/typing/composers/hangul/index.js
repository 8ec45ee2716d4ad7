export const createHangulComposer = ({ field }) => ({
  type: ({ text }) => field.commit(text),
  backspace: () => false,
  enter: () => false,
  settle() {},
});
