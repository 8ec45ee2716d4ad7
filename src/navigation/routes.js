/**
 * Every screen, in the menu's order. `load` is called when the screen is first opened.
 * `tab` gives it a place in the tab bar, and `gradient` runs it under a clear header.
 */
export const ROUTES = {
  Gallery: {
    title: 'Skins',
    icon: 'color-palette',
    path: 'skins',
    section: 0,
    tab: true,
    load: () => require('../screens/GalleryScreen'),
  },
  SkinEditor: {
    title: 'Skin editor',
    icon: 'brush',
    path: 'skin-editor',
    section: 0,
    load: () => require('../screens/SkinEditorScreen'),
  },
  Snippets: {
    title: 'Snippets',
    icon: 'chatbox-ellipses',
    path: 'snippets',
    section: 1,
    tab: true,
    load: () => require('../screens/SnippetsScreen'),
  },
  Clipboard: {
    title: 'Clipboard',
    icon: 'clipboard',
    path: 'clipboard',
    section: 1,
    tab: true,
    load: () => require('../screens/ClipboardScreen'),
  },
  Kaomoji: {
    title: 'Kaomoji favorites',
    icon: 'heart',
    path: 'kaomoji',
    section: 1,
    load: () => require('../screens/KaomojiScreen'),
  },
  Languages: {
    title: 'Languages',
    icon: 'globe',
    path: 'languages',
    section: 2,
    load: () => require('../screens/LanguagesScreen'),
  },
  TypingSettings: {
    title: 'Settings',
    icon: 'settings',
    path: 'settings',
    section: 2,
    tab: true,
    load: () => require('../screens/TypingSettingsScreen'),
  },
  Setup: {
    title: 'Setup guide',
    icon: 'checkmark-circle',
    path: 'setup',
    section: 2,
    gradient: true,
    load: () => require('../screens/SetupScreen'),
  },
  Premium: {
    title: 'Premium',
    icon: 'sparkles',
    path: 'premium',
    section: 3,
    gradient: true,
    load: () => require('../screens/PremiumScreen'),
  },
  Licences: {
    title: 'Licenses',
    icon: 'document-text',
    path: 'licenses',
    section: 3,
    load: () => require('../screens/LicencesScreen'),
  },
};

/** Icons are outlined, and filled when active. */
export const iconFor = (name, active) => (active ? ROUTES[name].icon : `${ROUTES[name].icon}-outline`);

export const LINKING = {
  prefixes: ['coralkeyboard://'],
  config: { screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])) },
  // A route's params are for one visit, so they stay out of the browser's address.
  getPathFromState: ({ routes, index = 0 }) => `/${ROUTES[routes[index].name].path}`,
};
