export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, pill: 999 };
export const MOTION = { quick: 150, normal: 250, slow: 400 };
export const SIZE = { target: 44, icon: 24, smallIcon: 18, row: 56, header: 56, content: 520 };

/** Centres a block and keeps it readable on tablets and in landscape. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: SIZE.content, alignSelf: 'center' };
