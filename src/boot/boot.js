// Loaded before the host hears `ready`, so that its first pause also stops the worklets' frame loop.
import 'react-native-worklets';

/** On Android the system runs each root when it needs it, so there is nothing to do but register them. */
export const boot = (registerRoots) => registerRoots();
