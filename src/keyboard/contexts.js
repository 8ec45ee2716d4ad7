import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const KeyboardContext = createContext(null);
export const PaletteContext = createContext(null);
export const PanelContext = createContext(null);

/** The typing engine behind this surface. */
export const useKeyboard = () => useContext(KeyboardContext);

/** One part of what the engine shows; the caller re-renders only when that part changes. */
export const useKeyboardView = (selector) => useStore(useKeyboard().view, selector);

/** Colours that stay legible over the active skin. */
export const usePalette = () => useContext(PaletteContext);

/** `{ close, width, height }` of the open panel. */
export const usePanel = () => useContext(PanelContext);
