/** Android draws every script with its system fonts, so labels need no others. */
export const scriptFontsFor = () => [];
