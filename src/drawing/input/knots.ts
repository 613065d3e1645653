import type { StrokePoint } from '../../types/frame';
import type { Point } from '../../types/geometry';

const { sqrt } = Math;

/** The middle of a run of samples that lie close together. */
export interface Knot extends StrokePoint {
  /** The run is samples[first..end). */
  first: number;
  end: number;
  /** How far it is from the knot before. */
  gap: number;
  time: number;
  /** Screen points a millisecond. */
  speed: number;
}

/** How far towards the line between its neighbours a knot on a slow, straight run moves. */
const PULL = 0.7;
/** The cosines of turns that are surely tremor, and surely meant. */
const TREMOR_TURN = 0.85;
const MEANT_TURN = 0.35;

/** The sample of a knot's run that lies furthest in the direction (x, y). */
function outermost(knot: Knot, samples: Point[], x: number, y: number): StrokePoint {
  let best = samples[knot.first];
  for (let index = knot.first + 1; index < knot.end; index++) {
    const sample = samples[index];
    if ((sample.x - best.x) * x + (sample.y - best.y) * y > 0) best = sample;
  }
  return { x: best.x, y: best.y, pressure: knot.pressure };
}

/**
 * Where knots[index] belongs once tremor is taken out; `before` is the answer for the knot before.
 * Smoothing fades as the gaps near `reach`: a hand that fast does not tremble. Reads two knots ahead.
 */
export function steadyKnot(
  knots: Knot[],
  index: number,
  before: StrokePoint,
  samples: Point[],
  reach: number,
): StrokePoint {
  const knot = knots[index];
  const after = knots[index + 1];

  // Over two knots each way a corner still turns sharply, and tremor no longer does.
  const behind = knots[index > 1 ? index - 2 : 0];
  const ahead = knots[index + 2] ?? after;
  const inX = knot.x - behind.x;
  const inY = knot.y - behind.y;
  const outX = ahead.x - knot.x;
  const outY = ahead.y - knot.y;
  const inSquared = inX * inX + inY * inY;
  const lengths = sqrt(inSquared * (outX * outX + outY * outY));
  if (lengths === 0) return knot;
  const turn = (inX * outX + inY * outY) / lengths;
  if (turn <= MEANT_TURN) {
    // Averaging a run cuts a corner short, so go back out to its tip.
    const ratio = inSquared / lengths;
    return outermost(knot, samples, inX - outX * ratio, inY - outY * ratio);
  }

  const longest = (after.gap > knot.gap ? after.gap : knot.gap) / reach;
  if (longest >= 1) return knot;
  const straightness = turn >= TREMOR_TURN ? 1 : (turn - MEANT_TURN) / (TREMOR_TURN - MEANT_TURN);
  const pull = PULL * straightness * (1 - longest * longest);
  const along = knot.gap / (knot.gap + after.gap || 1);
  return {
    x: knot.x + (before.x + (after.x - before.x) * along - knot.x) * pull,
    y: knot.y + (before.y + (after.y - before.y) * along - knot.y) * pull,
    pressure:
      knot.pressure +
      (before.pressure + (after.pressure - before.pressure) * along - knot.pressure) * pull,
  };
}
