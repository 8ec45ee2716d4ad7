/** The toolbar's panels, in its order. `load` is called when a panel is first opened. */
export const PANELS = {
  emoji: { title: 'Emoji', icon: 'happy', load: () => require('./EmojiPanel') },
  clipboard: { title: 'Clipboard', icon: 'clipboard', load: () => require('./ClipboardPanel') },
  snippets: { title: 'Snippets', icon: 'chatbox-ellipses', load: () => require('./SnippetsPanel') },
  fancy: { title: 'Fancy text', icon: 'text', load: () => require('./FancyPanel') },
  cursor: { title: 'Cursor', icon: 'move', load: () => require('./CursorPanel') },
};

/** The expanded candidate strip covers the keys as a panel does, but has no button among the tools. */
export const CANDIDATES = 'candidates';

export const loadPanel = (name) =>
  (name === CANDIDATES ? require('./CandidatesPanel') : PANELS[name].load()).default;
