// The skins that are not pictures. A row is: name, background, key colour, accent colour,
// "shape font popup effect sound", and whatever differs from an opaque Premium skin.
const free = true;
const glass = (opacity) => ({ keyStyle: 'frosted', opacity });

// prettier-ignore
export const COLOR_DESIGNS = [
  ['Matcha', 'color #cfdcb8', '#f7f9ee', '#4c6b2f', 'leaf soft drop petals wood', { free }],
  ['Typewriter', 'color #23403a', '#f3ead3', '#c8452d', 'circle mono circle none typewriter', { free }],
  ['Pure Black', 'color #000000', '#17181b', '#f5f5f5', 'rounded modern card glow click'],
  ['Paperback', 'color #f4ecdb', '#f4ecdb', '#9c2f24', 'pill serif card ripple typewriter', { opacity: 0 }],
  ['Beige Box', 'color #a9a38f', '#ece6d3', '#c2512b', 'keycap mono card none thock'],
  ['Handheld', 'color #8fa65a', '#c6d98c', '#2d4520', 'notched pixel card confetti pop'],
  ['Strawberry Milk', 'color #ffd3df', '#fff7f9', '#d4335f', 'pill soft heart hearts pop'],
  ['Cobalt', 'color #10298c', '#2849d6', '#ffd23f', 'square narrow circle ripple click'],
  ['Espresso', 'color #20140f', '#4a3226', '#e8b47c', 'keycap serif drop ripple thock'],
];

// prettier-ignore
export const GRADIENT_DESIGNS = [
  ['Afterglow', 'gradient 165,#2b1a72,#a82478,#f9814a', '#3a0b52', '#ffd27d', 'rounded modern circle glow click', { free, ...glass(30) }],
  ['Cotton Candy', 'gradient 120,#ffc4e1,#d9c8ff,#b5e6ff', '#ffffff', '#8a3fd1', 'pill soft cloud bubbles pop', { free, ...glass(55) }],
  ['Lagoon', 'gradient 180,#067a88,#075985,#082352', '#0a4f78', '#7df3e1', 'circle soft drop bubbles pop', glass(32)],
  ['Borealis', 'gradient 35,#0a1033,#0b5d66,#39c98a', '#04141f', '#c9a7ff', 'arch modern star sparkle chime', glass(40)],
  ['Peach Fizz', 'gradient 150,#ffe5b8,#ffb49a,#ff8fa3', '#fffaf4', '#c23650', 'circle script heart bubbles pop', { opacity: 85 }],
  ['Graphite', 'gradient 180,#3b4049,#131519', '#4c535f', '#ff9f1c', 'keycap modern card none thock'],
  ['Lemonade', 'gradient 135,#fff6a8,#c8f2b0,#8fe3d2', '#ffffff', '#0f7564', 'leaf hand drop confetti pop', glass(60)],
  ['Merlot', 'gradient 200,#7d1638,#2b0718', '#a63257', '#f0c987', 'arch serif drop glow wood', { opacity: 55 }],
  ['Glacier', 'gradient 180,#f0f9ff,#b9dcf5,#8db4e8', '#ffffff', '#1f5bb5', 'hexagon modern star sparkle chime', glass(58)],
  ['Ultraviolet', 'gradient 60,#12063b,#4d17c9,#c026d3', '#0d0428', '#5ef2ff', 'notched narrow star glow click', { opacity: 55 }],
];

// prettier-ignore
export const PATTERN_DESIGNS = [
  ['Porcelain', 'pattern waves,#16305f,#2f4f8a', '#f7f1e1', '#c8402e', 'arch serif drop ripple wood', { free }],
  ['Polka', 'pattern dots,#a81c27,#cc3743', '#fff8f0', '#ffb43b', 'circle script heart confetti pop'],
  ['Deckchair', 'pattern stripes,#8ec7ea,#b9e0f5', '#ffffff', '#d13f28', 'rounded soft circle ripple click'],
  ['Picnic', 'pattern gingham,#ffdcd2,#e5554f', '#fffdf8', '#35753f', 'rounded hand heart petals wood'],
  ['Blueprint', 'pattern grid,#12459b,#2b5cb0', '#0a2c69', '#ffe08a', 'square mono card ripple click', { keyStyle: 'clear', opacity: 50 }],
  ['Beehive', 'pattern honeycomb,#f6b727,#e39c12', '#fff3cf', '#3d2608', 'hexagon soft drop glow pop'],
  ['Mint Zigzag', 'pattern chevron,#b4ead3,#86d3b4', '#ffffff', '#c2365a', 'pill modern circle confetti pop', glass(70)],
  ['Bedtime', 'pattern stars,#191a45,#f3d98b', '#383a85', '#f3d98b', 'circle hand star sparkle chime'],
  ['Sweetheart', 'pattern hearts,#ffc9d6,#ffa0b8', '#ffffff', '#cf2456', 'circle script heart hearts chime'],
  ['Terrazzo', 'pattern terrazzo,#ecd5bd,#cf7048', '#fffdf9', '#23635c', 'arch modern circle confetti thock'],
  ['Trail Map', 'pattern contours,#17302a,#2c4a3f', '#3a5f4f', '#ff9b54', 'rounded narrow drop ripple wood', { opacity: 80 }],
  ['Gatsby', 'pattern diamonds,#0c0e10,#40351a', '#1f2126', '#e2bf6b', 'notched serif star sparkle typewriter'],
];

// prettier-ignore
export const RGB_DESIGNS = [
  ['Spectrum', 'color #060609', '#131319', '#ff4d8d', 'rounded modern card ripple thock', { free }],
  ['Mechanical', 'gradient 180,#17181d,#08080a', '#272930', '#3dd6ff', 'keycap mono card glow thock'],
  ['Arcade', 'pattern grid,#0d0221,#2b1159', '#12042e', '#ffe14d', 'square pixel star confetti pop', { opacity: 85 }],
  ['Hive Mind', 'pattern honeycomb,#04090d,#10222b', '#08131a', '#3dffb5', 'hexagon narrow circle ripple click'],
  ['Halo', 'color #000000', '#000000', '#b388ff', 'circle soft circle glow chime'],
  ['Pearl', 'gradient 180,#f6f5fb,#dedcea', '#ffffff', '#7a45e6', 'pill soft cloud bubbles pop'],
  ['Neon Sign', 'gradient 160,#22093a,#07031a', '#12062a', '#ff5ec4', 'leaf script heart sparkle chime', { opacity: 45 }],
  ['Mecha', 'pattern chevron,#0c0e12,#171b22', '#1a1e26', '#ff7a1a', 'notched narrow card glow thock'],
];
