/** Colours that are drawn on the paper itself. */
export const paperColors = {
  onionPrevious: '#FF2D2D',
  onionNext: '#00B347',
  ringOuter: '#FFFFFF',
  ringInner: '#0F172A',
  checkerLight: '#FFFFFF',
  checkerDark: '#E5E7EB',
} as const;
