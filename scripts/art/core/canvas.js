export const WIDTH = 1080;
export const HEIGHT = 810;
/** Drawn beyond each edge and cropped away, so that blurs and ripples do not fade at the border. */
export const BLEED = 24;

export const LEFT = -BLEED;
export const RIGHT = WIDTH + BLEED;
export const TOP = -BLEED;
export const BOTTOM = HEIGHT + BLEED;
export const ACROSS = [LEFT, RIGHT];
export const DOWN = [TOP, BOTTOM];
