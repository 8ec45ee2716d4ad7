export const createTelexComposer = ({ field }) => ({
  type: ({ text }) => field.commit(text),
  backspace: () => false,
  enter: () => false,
  settle() {},
});
