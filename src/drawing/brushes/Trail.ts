import type { StrokePoint } from '../../types/frame';
import type { RasterView } from '../../types/geometry';
import { clamp } from '../../utils/numbers';
import type { Brush } from './Brush';
import type { Dab } from './dabs';
import { thinnestRadius } from './outline/nibPolygon';
import { nextBend } from './nextBend';
import { appendInSteps } from './strokePaths';

const STEPS_PER_TAPER = 10;
const POINT_RADIUS = 0.35;

interface Station extends StrokePoint {
  /** The distance from the start of the stroke. */
  along: number;
}

/**
 * Turns a growing stroke into dabs. The dabs depend only on the points, never on how they arrived,
 * and an advance costs the same however long the stroke is.
 */
export class Trail {
  /** Dabs that will never change. */
  readonly fixed: Dab[] = [];
  /** The dabs after those, replaced by each advance. */
  tip: Dab[] = [];

  private readonly taper: number;
  private readonly thinnest: number;
  /** The last settled point that was kept; -1 before the first. */
  private bend = -1;
  /** Settled, but near enough to the end that its taper still decides their width. */
  private waiting: Station[] = [];

  constructor(
    private readonly brush: Brush,
    private readonly size: number,
    private readonly view: RasterView,
    /** Scales every radius, for drawing a textured brush's fringe or only its core. */
    private readonly share = 1,
  ) {
    this.taper = brush.taperLength?.(size) ?? 0;
    this.thinnest = thinnestRadius(brush.nib, size, view.scale);
  }

  advance(points: StrokePoint[], settled: number): void {
    this.bend = this.walk(this.waiting, points, settled, false);
    const settledLength = lengthOf(this.waiting);
    if (settledLength >= this.taper * 2) {
      // The last one stays, to measure the next from.
      let count = 0;
      const last = this.waiting.length - 1;
      while (count < last && this.waiting[count].along <= settledLength - this.taper) {
        this.fixed.push(this.dabAt(this.waiting[count++], settledLength));
      }
      this.waiting = this.waiting.slice(count);
    }
    const rest = this.waiting.slice();
    this.walk(rest, points, points.length, true);
    const length = lengthOf(rest);
    this.tip = rest.map((station) => this.dabAt(station, length));
  }

  /** Appends the bends among the first `count` points, and returns the index of the last. */
  private walk(stations: Station[], points: StrokePoint[], count: number, toEnd: boolean): number {
    let bend = this.bend;
    while (bend < count - 1) {
      const next = bend < 0 ? 0 : nextBend(points, bend, count, this.size, this.view.scale);
      if (bend >= 0 && next === count - 1 && !toEnd) break;
      this.append(stations, points[next]);
      bend = next;
    }
    return bend;
  }

  private append(stations: Station[], point: StrokePoint): void {
    const from: Station | undefined = stations[stations.length - 1];
    if (!from || this.taper === 0) {
      stations.push({ x: point.x, y: point.y, pressure: point.pressure, along: 0 });
      return;
    }
    const steps: StrokePoint[] = [];
    appendInSteps(steps, from, point, this.taper / STEPS_PER_TAPER);
    for (const { x, y, pressure } of steps) {
      stations.push({ x, y, pressure, along: from.along + Math.hypot(x - from.x, y - from.y) });
    }
  }

  private dabAt(station: Station, length: number): Dab {
    const { scale, x, y } = this.view;
    const pressure = station.pressure >= 0 ? Math.min(1, station.pressure) : 0;
    const width = this.size * this.brush.widthAt(pressure) * this.share;
    let radius = Math.max(this.thinnest, (width * scale) / 2);
    if (this.taper > 0) radius += (POINT_RADIUS - radius) * this.pointedness(station.along, length);
    return { x: station.x * scale - x, y: station.y * scale - y, radius, pressure };
  }

  /** 1 at the very ends and 0 in the body. A stroke hardly longer than it is wide stays a dot. */
  private pointedness(along: number, length: number): number {
    const strength = clamp((length / this.taper - 0.15) / 0.5, 0, 1);
    if (strength === 0) return 0;
    const body = Math.min(1, Math.min(along, length - along) / Math.min(this.taper, length / 2));
    return strength * (1 - body) ** 1.7;
  }
}

const lengthOf = (stations: Station[]): number => stations[stations.length - 1]?.along ?? 0;
