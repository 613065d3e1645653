import { ZOOM_RANGE } from '../../config/limits';
import type { Placement, Point, Size, Viewport } from '../../types/geometry';
import { clamp } from '../../utils/numbers';

const FIT_MARGIN = 8;

/** The paper under `from` moves to `to` and grows by `factor`. Both are in the drawing area. */
export interface ViewChange {
  from: Point;
  to: Point;
  factor: number;
}

export function fittedViewport(paper: Size): Viewport {
  return { zoom: 1, center: { x: paper.width / 2, y: paper.height / 2 } };
}

export function placePaper(viewport: Viewport, area: Size, paper: Size): Placement {
  'worklet';
  // The area is empty until its first layout, and the scale must stay positive even then.
  const fit = Math.min(
    Math.max(1, area.width - 2 * FIT_MARGIN) / paper.width,
    Math.max(1, area.height - 2 * FIT_MARGIN) / paper.height,
  );
  const scale = fit * viewport.zoom;
  return {
    scale,
    x: area.width / 2 - viewport.center.x * scale,
    y: area.height / 2 - viewport.center.y * scale,
  };
}

export function toPaper(point: Point, placement: Placement): Point {
  'worklet';
  return {
    x: (point.x - placement.x) / placement.scale,
    y: (point.y - placement.y) / placement.scale,
  };
}

/** The middle of the area stays on the paper, so the paper can't be lost, even by rotating. */
export function changeViewport(
  viewport: Viewport,
  area: Size,
  paper: Size,
  { from, to, factor }: ViewChange,
): Viewport {
  'worklet';
  const placement = placePaper(viewport, area, paper);
  const anchor = toPaper(from, placement);
  const zoom = clamp(viewport.zoom * factor, ZOOM_RANGE.min, ZOOM_RANGE.max);
  const scale = (placement.scale * zoom) / viewport.zoom;
  return {
    zoom,
    center: {
      x: clamp(anchor.x + (area.width / 2 - to.x) / scale, 0, paper.width),
      y: clamp(anchor.y + (area.height / 2 - to.y) / scale, 0, paper.height),
    },
  };
}
