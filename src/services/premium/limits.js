export const FREE_LIMITS = { snippets: 10, clips: 20, pins: 3 };
export const NO_LIMITS = { snippets: Infinity, clips: Infinity, pins: Infinity };

export const LIMIT_MESSAGES = {
  snippets: `The free version holds ${FREE_LIMITS.snippets} snippets. Go Premium for as many as you like.`,
  clips: `The free version keeps the newest ${FREE_LIMITS.clips} copies. Premium keeps them all.`,
  pins: `The free version holds ${FREE_LIMITS.pins} pins. Unpin one, or go Premium for more.`,
  readOnly: `Without Premium, only your ${FREE_LIMITS.snippets} oldest snippets can be edited. This one can still be inserted or deleted.`,
};
