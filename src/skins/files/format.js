export const FORMAT_VERSION = 1;

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 50 * MEGABYTE;

/** Rounded up, so that a file just over a limit never reads as the limit itself. */
export const inMegabytes = (bytes) => `${Math.ceil((bytes * 10) / MEGABYTE) / 10} MB`;

/** Whatever a file or a starting point claims, a user's skin is never built in and never free. */
export const asCustom = (skin) => ({ ...skin, builtIn: false, premium: true, genre: null });

export const hasOwnMedia = ({ type }) => type === 'photo' || type === 'video';

export const withMedia = (skin, localUri) => ({ ...skin, background: { ...skin.background, localUri } });
