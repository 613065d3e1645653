import type { ShapeKind } from '../../types/frame';
import type { Point } from '../../types/geometry';

const BARB_ANGLE = Math.PI / 6;
// Close enough that an ellipse shows no corners at the deepest zoom.
const ELLIPSE_STEP = 2;

type ShapeTracer = (from: Point, to: Point, size: number) => Point[][];

const arrow: ShapeTracer = (from, to, size) => {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const back = Math.atan2(from.y - to.y, from.x - to.x);
  const barbLength = Math.min(length / 2, 24 + size * 2.5 + length * 0.04);
  const barb = (turn: number): Point => ({
    x: to.x + Math.cos(back + turn) * barbLength,
    y: to.y + Math.sin(back + turn) * barbLength,
  });
  return [
    [from, to],
    [barb(BARB_ANGLE), to, barb(-BARB_ANGLE)],
  ];
};

const ellipse: ShapeTracer = (from, to) => {
  const across = (to.x - from.x) / 2;
  const down = (to.y - from.y) / 2;
  const quarter = Math.max(Math.abs(across), Math.abs(down)) * (Math.PI / 2);
  const count = 4 * Math.max(8, Math.ceil(quarter / ELLIPSE_STEP));
  const ring = Array.from({ length: count }, (_, index) => ({
    x: from.x + across * (1 + Math.cos((2 * Math.PI * index) / count)),
    y: from.y + down * (1 + Math.sin((2 * Math.PI * index) / count)),
  }));
  return [[...ring, ring[0]]];
};

/** The polylines of a shape dragged between two points. A closed one ends on its first point. */
export const SHAPE_TRACERS: Record<ShapeKind, ShapeTracer> = {
  line: (from, to) => [[from, to]],
  arrow,
  rect: (from, to) => [[from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }, from]],
  ellipse,
};
