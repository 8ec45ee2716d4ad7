import { useStore } from 'zustand';
import { keyboard } from '../keyboard/liveKeyboard';

/** In a browser the dock takes its room from the page, so the keyboard covers nothing. */
export function useSoftKeyboard() {
  return { open: useStore(keyboard.view, (view) => view.environment.shown), overlap: 0 };
}
