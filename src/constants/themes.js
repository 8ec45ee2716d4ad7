const light = {
  name: 'light',
  dark: false,
  colors: {
    background: '#f8f9fa',
    surface: '#ffffff',
    hairline: '#e6e8eb',
    outline: '#858f9b',
    text: '#1f2933',
    muted: '#5c6773',
    accent: '#e74c3c',
    accentText: '#c7331f',
    onAccent: '#ffffff',
    accentTint: '#fdecea',
    danger: '#b3261e',
    success: '#1b7a48',
    field: '#ffffff',
    track: '#ccd2d9',
    thumb: '#ffffff',
    pressed: 'rgba(31, 41, 51, 0.08)',
    scrim: 'rgba(12, 14, 18, 0.5)',
    inverse: '#262c34',
    onInverse: '#f8f9fa',
  },
  gradient: ['#d6333f', '#b52a86', '#4338ca'],
  shadow: {
    card: '0 1px 2px rgba(31, 41, 51, 0.06), 0 2px 8px rgba(31, 41, 51, 0.06)',
    raised: '0 6px 20px rgba(31, 41, 51, 0.24)',
  },
};

const dark = {
  name: 'dark',
  dark: true,
  colors: {
    background: '#111316',
    surface: '#1c1f24',
    hairline: '#2d3138',
    outline: '#6f7884',
    text: '#f1f3f5',
    muted: '#a4adb8',
    accent: '#ff7a6b',
    accentText: '#ff7a6b',
    onAccent: '#2b0a05',
    accentTint: '#3a211f',
    danger: '#ff9c94',
    success: '#6fd6a0',
    field: '#111316',
    track: '#474d57',
    thumb: '#f1f3f5',
    pressed: 'rgba(255, 255, 255, 0.09)',
    scrim: 'rgba(0, 0, 0, 0.62)',
    inverse: '#e9ecef',
    onInverse: '#1f2933',
  },
  gradient: ['#7f1d2b', '#63174d', '#221d6b'],
  shadow: { card: '0 1px 3px rgba(0, 0, 0, 0.4)', raised: '0 6px 20px rgba(0, 0, 0, 0.55)' },
};

// The glass is smoked rather than milky, so that white text on it keeps its contrast.
const onGradient = (base) => ({
  ...base,
  name: `${base.name} gradient`,
  colors: {
    ...base.colors,
    surface: 'rgba(28, 6, 44, 0.26)',
    hairline: 'rgba(255, 255, 255, 0.24)',
    outline: 'rgba(255, 255, 255, 0.6)',
    text: '#ffffff',
    muted: '#fdeff6',
    accent: '#ffffff',
    accentText: '#ffffff',
    onAccent: '#8f1d5e',
    accentTint: 'rgba(28, 6, 44, 0.3)',
    danger: '#ffe3df',
    success: '#b4f8d3',
    field: 'rgba(28, 6, 44, 0.26)',
    pressed: 'rgba(255, 255, 255, 0.16)',
  },
});

export const THEMES = { light, dark };

/** What the shared parts wear on the bright gradient. */
export const GRADIENT_THEMES = { light: onGradient(light), dark: onGradient(dark) };
