export const VOICING_KEY = '゛';
