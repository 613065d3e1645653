import type { Point } from '../../../types/geometry';
import type { Dab } from '../dabs';
import type { NibPolygon } from './nibPolygon';

/** A part of a stroke, which shares its end dabs with the parts beside it. */
export interface Piece {
  dabs: Dab[];
  /** The dab before the first, unless the stroke starts here. */
  before: Dab | undefined;
  continues: boolean;
}

/**
 * One polygon whose non-zero fill is all that the nib covers on its way through the dabs.
 *
 * That area is the first dab plus what the nib's leading edges sweep on each step. Adding up the
 * borders of those pieces cancels all but two sides, which follow the first and last leading
 * corner. So it holds for any turn or change of width, with no cases for joins or caps.
 *
 * Pieces meet square across the line and overlap only inside it. Round ends would antialias the
 * same edge twice, which shows as a bead on a thin line.
 */
export function sweepOutline(piece: Piece, nib: NibPolygon): Point[] {
  const dabs = piece.before ? [piece.before, ...piece.dabs] : piece.dabs;
  const corners = nib.x.length;
  const { normalX, normalY, offset } = nib;
  const firstSide: Point[] = [];
  const lastSide: Point[] = [];
  const trace = (side: Point[], { x, y, radius }: Dab, from: number, to: number): void => {
    const step = to < from ? -1 : 1;
    for (let corner = from; corner !== to + step; corner += step) {
      const index = (corner + corners) % corners;
      side.push({ x: x + nib.x[index] * radius, y: y + nib.y[index] * radius });
    }
  };

  // As the nib lands, every edge leads.
  let first = 0;
  let leading = corners;
  for (let index = 1; index < dabs.length; index++) {
    const from = dabs[index - 1];
    // A nib that stands still is given a direction, so that pieces can meet there.
    const dx = dabs[index].x - from.x || 1e-5;
    const dy = dabs[index].y - from.y;
    const growth = dabs[index].radius - from.radius;
    let nextFirst = first;
    let nextLeading = 0;
    const end = corners - 1;
    let previousLeads = dx * normalX[end] + dy * normalY[end] + growth * offset[end] > 1e-9;
    for (let edge = 0; edge < corners; edge++) {
      const leads = dx * normalX[edge] + dy * normalY[edge] + growth * offset[edge] > 1e-9;
      if (leads) nextLeading++;
      if (leads && !previousLeads) nextFirst = edge;
      previousLeads = leads;
    }
    // Either way round is right; the shorter makes fewer points.
    const turn = ((nextFirst - first + corners * 1.5) % corners) - corners / 2;
    if (index > 1) {
      trace(firstSide, from, first, first + turn);
      trace(lastSide, from, first + leading, first + turn + nextLeading);
    } else if (!piece.before) {
      trace(firstSide, from, nextFirst + nextLeading - corners, nextFirst);
      trace(lastSide, from, nextFirst + nextLeading, nextFirst + nextLeading);
    }
    first = nextFirst;
    leading = nextLeading;
  }
  const last = dabs[dabs.length - 1];
  if (piece.continues) {
    for (const corner of [first, first + (leading >> 1), first + leading]) {
      trace(firstSide, last, corner, corner);
    }
  } else {
    trace(firstSide, last, first, first + leading);
  }
  return firstSide.concat(lastSide.reverse());
}

/** The `steps` steps from dab `start` on. */
export function pieceOf(dabs: Dab[], start: number, steps: number): Piece {
  const end = start + steps + 1;
  return { dabs: dabs.slice(start, end), before: dabs[start - 1], continues: end < dabs.length };
}
