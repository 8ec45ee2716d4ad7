/** On Android the system runs each root when it needs it, so there is nothing to do but register them. */
export const boot = (registerRoots) => registerRoots();
