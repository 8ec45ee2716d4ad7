/** A file that the app will not take. Its message names the cause and is written for the user. */
export class Refusal extends Error {}

export const CUT_SHORT = 'The skin file is incomplete. Download or export it again.';
