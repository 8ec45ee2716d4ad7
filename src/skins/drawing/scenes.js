/**
 * What the worklets keep between calls, by the `nativeId` of the view that they draw on. A worklet captures
 * copies of this file's variables, so the map is a global of the UI thread's runtime.
 */
export function scenes() {
  'worklet';
  if (!globalThis.skinScenes) globalThis.skinScenes = new Map();
  return globalThis.skinScenes;
}
