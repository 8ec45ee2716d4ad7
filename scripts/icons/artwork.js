// The icon is a keycap with a sprig of coral for its legend, on Android's 108-unit adaptive canvas.
// Launchers show the middle 72 units, and every mask spares the circle of 66.

const BRANCHES = [
  'M54 63V46.5Q54 42.5 55.5 39',
  'M54 58Q44.5 57.5 44.5 49V44',
  'M44.8 51.8Q40.5 51.5 40 48.5',
  'M54 55.5Q63.5 55 63.5 47V43',
  'M62.5 51.5Q67.5 52 68.2 48.5',
  'M54 46.5Q50.2 45 49.8 40.5',
];

const coral = (colour) =>
  `<path d="${BRANCHES.join('')}" fill="none" stroke="${colour}" stroke-width="3.4" stroke-linecap="round"/>`;
const skirt = (paint) => `<rect x="30" y="30" width="48" height="48" rx="12" ${paint}/>`;
const top = (paint) => `<rect x="32.5" y="31.5" width="43" height="39" rx="10" ${paint}/>`;

export const BACKGROUND = `
  <linearGradient id="sea" x1="0.2" y1="0.1" x2="0.8" y2="0.95">
    <stop stop-color="#ff8a6b"/><stop offset="0.5" stop-color="#e74c3c"/><stop offset="1" stop-color="#b52a86"/>
  </linearGradient>
  <rect width="108" height="108" fill="url(#sea)"/>`;

export const FOREGROUND = `
  <filter id="soft" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="2"/></filter>
  ${skirt('fill="#5c0f2a" opacity="0.35" transform="translate(0 2.5)" filter="url(#soft)"')}
  ${skirt('fill="#ffd5cc"')}
  ${top('fill="#fff"')}
  ${coral('#e74c3c')}`;

/** Themed icons use only the shape, so the key's top is cut out of it. */
export const MONOCHROME = `
  <mask id="hollow">${skirt('fill="#fff"')}${top('fill="#000" transform="translate(0 1)"')}</mask>
  ${skirt('fill="#000" mask="url(#hollow)"')}
  ${coral('#000')}`;
