/** The red, green and blue of a `#RRGGBB` colour, from 0 to 255. */
export function hexChannels(hex: string): number[] {
  return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
}
