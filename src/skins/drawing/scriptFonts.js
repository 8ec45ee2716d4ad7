export const scriptFontsFor = () => [];
