import { useKeyboard, usePanel } from '../../contexts';

/** Inserts a text that is still being read from storage, then goes back to the keys. */
export function useInsertText() {
  const keyboard = useKeyboard();
  const { close } = usePanel();

  return async (reading) => {
    const { fieldId } = keyboard.view.getState();
    const text = await reading;
    const now = keyboard.view.getState();
    if (now.fieldId !== fieldId || now.environment.locked) return;
    if (text) keyboard.insert(text);
    close();
  };
}
