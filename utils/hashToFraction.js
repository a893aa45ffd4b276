/** Maps `seed` to a repeatable pseudorandom number from 0 to 1, for decorative drawings. */
export function hashToFraction(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}
