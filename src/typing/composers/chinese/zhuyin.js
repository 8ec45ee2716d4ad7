export const createZhuyinComposer = ({ field }) => ({
  type: ({ text }) => field.commit(text),
  backspace: () => false,
  enter: () => false,
  settle() {},
});
