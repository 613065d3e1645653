import type { Box, Point, Size } from '../../types/geometry';

/** The nib at one place on a stroke, in view pixels. Ink is swept from each dab to the next. */
export interface Dab extends Point {
  radius: number;
  pressure: number;
}

// Antialiasing reaches a pixel past the outline.
const EDGE = 1.5;

/** The pixels of a view that sweeping these dabs can touch, rounded out to a grid; null if none. */
export function dabBounds(dabs: Dab[], view: Size, grid = 1): Box | null {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < dabs.length; index++) {
    const { x, y, radius } = dabs[index];
    if (x - radius < left) left = x - radius;
    if (x + radius > right) right = x + radius;
    if (y - radius < top) top = y - radius;
    if (y + radius > bottom) bottom = y + radius;
  }
  const x = Math.max(0, Math.floor((left - EDGE) / grid) * grid);
  const y = Math.max(0, Math.floor((top - EDGE) / grid) * grid);
  const width = Math.min(view.width, Math.ceil((right + EDGE) / grid) * grid) - x;
  const height = Math.min(view.height, Math.ceil((bottom + EDGE) / grid) * grid) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Visits the squares of a grid that a box touches, each with a key of its own. */
export function forEachCell(
  box: Box,
  cellSize: number,
  visit: (key: number, x: number, y: number) => void,
): void {
  for (let y = box.y - (box.y % cellSize); y < box.y + box.height; y += cellSize) {
    for (let x = box.x - (box.x % cellSize); x < box.x + box.width; x += cellSize) {
      visit((y * 0x1000 + x) / cellSize, x, y);
    }
  }
}
