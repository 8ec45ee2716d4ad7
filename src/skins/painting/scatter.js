/** A number from 0 to 1 that looks random but is always the same for the same two. */
export function scatter(seed, index) {
  'worklet';
  const wave = Math.sin(seed * 12.9898 + index * 78.233) * 43758.5453;
  return wave - Math.floor(wave);
}
