import { builtInSkin } from './builtInSkin';

// Three styles a genre, as "shape font popup effect sound". The free picture wears the first.
const STYLES = {
  landscapes: [
    'rounded modern card ripple wood',
    'arch serif drop glow wood',
    'pill soft cloud ripple click',
  ],
  sea: ['pill soft drop bubbles pop', 'rounded modern drop ripple pop', 'circle soft circle bubbles chime'],
  'sky-and-space': [
    'circle modern star sparkle chime',
    'rounded soft cloud glow chime',
    'pill modern star sparkle click',
  ],
  'sci-fi': [
    'notched mono card glow thock',
    'hexagon narrow circle ripple click',
    'square mono card glow click',
  ],
  fantasy: ['arch serif star sparkle chime', 'leaf serif drop glow chime', 'hexagon serif star sparkle wood'],
  'cute-animals': [
    'pill soft heart hearts pop',
    'circle soft cloud bubbles pop',
    'rounded hand heart hearts pop',
  ],
  wildlife: [
    'leaf modern drop ripple wood',
    'rounded narrow card ripple wood',
    'hexagon soft circle glow thock',
  ],
  flowers: ['leaf serif heart petals chime', 'pill soft heart petals pop', 'arch soft circle petals chime'],
  city: [
    'square narrow card glow thock',
    'rounded modern card glow click',
    'notched narrow circle sparkle thock',
  ],
  japanese: [
    'rounded serif circle petals wood',
    'square serif circle ripple wood',
    'arch modern drop petals chime',
  ],
  art: [
    'square modern circle confetti typewriter',
    'circle serif card confetti wood',
    'rounded hand star glow pop',
  ],
  seasons: ['rounded soft cloud petals wood', 'leaf soft drop sparkle chime', 'arch serif star petals click'],
};

// The share of the key colour in the glass. Switching to Clear keys needs no other change.
const GLASS_OPACITY = 32;

// By the id, not the position, so that a skin keeps its style when pictures are added.
const hash = (text) => [...text].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0);

export function pictureSkin({ id, name, free, keyStyle, keyColor, accentColor }, genre) {
  const styles = STYLES[genre];
  return builtInSkin({
    id,
    name,
    free,
    genre,
    keyStyle,
    background: ['artwork', id],
    keyColor,
    accentColor,
    opacity: GLASS_OPACITY,
    style: styles[free ? 0 : hash(id) % styles.length],
  });
}
