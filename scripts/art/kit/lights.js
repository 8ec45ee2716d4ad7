/** A light: the sky from zenith to horizon, the land from far to near, and the colour of what shines. */
export const light = (sky, land, glow) => ({ sky: sky.split(' '), land: land.split(' '), glow });

export const DAWN = light('#35478f #8b76b8 #f0a0ac #ffd9b0', '#d9a8c0 #7d70ad #3a437f #141b3d', '#ffe6c4');
export const MORNING = light('#6db4e3 #b5def0 #fdf1d6', '#b4d6d8 #6aab9f #2f7a68 #123c3c', '#fff6d6');
export const NOON = light('#2b83dc #6cbdf2 #d9f3fb', '#a5cfdf #8cc474 #44964e #17503a', '#fffbe0');
export const GOLDEN = light('#e9925e #f9c074 #ffeeb8', '#f3c583 #d38a4e #8a4630 #361a1c', '#fff4c9');
export const SUNSET = light('#43286e #b4437a #f9784f #ffc66e', '#e8806a #a03f68 #522456 #1c0f2b', '#ffe2a0');
export const EMBER = light('#2a0f2b #7d1f38 #de4d30 #ffa94d', '#c4503a #76233a #3a122c #140713', '#ffcf7a');
export const DUSK = light('#151c52 #443a8c #a65a9f #f7a08b', '#a56ca5 #54408a #282459 #0f0f2d', '#ffd7b0');
export const NIGHT = light('#060c2a #10245c #2a5597', '#34589a #1d3470 #101e4a #060b22', '#dcebff');
export const POLAR = light('#040e24 #0a2c4c #146472', '#3f8f9f #1d5272 #0e2c4c #051226', '#c9fff0');
export const VIOLET = light('#12082e #35176b #8a3fa8', '#7d46ab #47257f #251252 #0d0623', '#ffd9f7');
export const MIST = light('#9dbcc0 #cfdfda #f3f2e4', '#c6d8d3 #84aaa8 #40706f #15333a', '#fffdf0');
export const STORM = light('#161e30 #38485f #8a9ca8', '#66798c #3c4e66 #222f45 #0d1422', '#e9f1ff');
export const FROST = light('#7da7dc #c2d7f1 #fdeae4', '#d5def3 #9ab3dc #5578b0 #223a69', '#fffaf2');
export const BLUSH = light('#a9b8f0 #f3c6e2 #ffe9d9', '#f3cbdc #d39bc6 #9668a8 #4b3369', '#fff6ea');
export const SPRING = light('#86cdf0 #c9ecf5 #fff6dd', '#c9e7c4 #9bd27f #5aab5c #24663f', '#fffbe2');
export const AUTUMN = light('#6fa3b8 #ecd2a8 #ffdf9e', '#e3bc94 #d3823f #9c3f24 #3d1a1a', '#fff0c2');
export const FOREST = light('#0f3d3c #3a8467 #d2e8a0', '#9ccb90 #428f68 #1a5646 #072422', '#f8ffc4');
export const GLADE = light('#071230 #0f3c5e #2c96a0', '#2f8c9c #175574 #0d2c4d #050f24', '#c4fff1');
export const LAGOON = light('#7deadf #1fb0cf #0f6bab #0c3f80', '#2496c2 #14669f #0c3c75 #061c42', '#e3fff8');
export const ABYSS = light('#17669e #0b3470 #060f33', '#17508c #0d306a #081b48 #030a22', '#b3f0ff');
export const SPACE = light('#05051a #0d0d33 #1b1548', '#5a5596 #322f68 #191840 #07071a', '#e6e4ff');
export const NEON = light('#0b0526 #2f0d5c #8e1a7e #ff5c8a', '#8a2b8f #431a72 #1e0f48 #0a0520', '#ffb3dc');
export const MARS = light('#4a2c4a #b8624f #f5b98a', '#e29a72 #bb5d40 #7a2f2c #31131c', '#ffecd1');
export const PAPER = light('#f7eedb #f1e3c8', '#d5cbb8 #97948b #55575a #1d2026', '#fffaf0');
