import { at, bend, dot, fill, flick, line, outlined, oval, reach, straight } from './sketching';
import type { Piece, Template, TemplateFrame } from './Template';

const MIDDLE = 540;
const GROUND = 920;
const RADIUS = 125;
const TOP = 530;
const MOTION = '#94A3B8';

interface Pose {
  /** Of the ball's underside, above the ground. */
  height: number;
  /** Over 1 is stretched, under 1 squashed. */
  stretch: number;
  hold: number;
}

// The gaps grow as it falls and shrink as it rises; it is longest where it is fastest.
const POSES: Pose[] = [
  { height: TOP, stretch: 0.96, hold: 2 },
  { height: 465, stretch: 1.03, hold: 1 },
  { height: 290, stretch: 1.14, hold: 1 },
  { height: 0, stretch: 1.32, hold: 1 },
  { height: 0, stretch: 0.62, hold: 1 },
  { height: 110, stretch: 1.28, hold: 1 },
  { height: 350, stretch: 1.1, hold: 1 },
  { height: 480, stretch: 1.02, hold: 1 },
];

function frame({ height, stretch, hold }: Pose): TemplateFrame {
  // It gets thinner as it gets longer, so that it seems to keep its volume.
  const [wide, tall] = [RADIUS / stretch, RADIUS * stretch];
  const center = at(MIDDLE, GROUND - 10 - height - tall);
  const onBall = (x: number, y: number) => at(center.x + x * wide, center.y + y * tall);
  const shadow = wide * (1.15 - (0.6 * height) / TOP);
  const squashed = stretch < 0.8;

  const eyes = [-1, 1].map((side) =>
    squashed
      ? line(
          bend(onBall(side * 0.42, -0.05), onBall(side * 0.3, -0.22), onBall(side * 0.18, -0.05)),
          11,
        )
      : dot(onBall(side * 0.3, -0.1), 26),
  );
  const impact = [-72, -50, 50, 72].map((angle) =>
    flick(
      straight(reach(at(MIDDLE, GROUND), angle, 265), reach(at(MIDDLE, GROUND), angle, 345)),
      13,
      '#F59E0B',
    ),
  );

  return {
    hold,
    pieces: [
      line(straight(at(150, GROUND), at(930, GROUND))),
      fill(oval(at(MIDDLE, GROUND + 42), shadow, shadow * 0.14), '#CBD5E1'),
      ...outlined(oval(center, wide, tall), '#FF6B4A'),
      flick(oval(center, wide * 0.74, tall * 0.74, 0.83, 0.95), 16, '#FFFFFF'),
      ...eyes,
      line(bend(onBall(-0.22, 0.25), onBall(0, 0.4), onBall(0.22, 0.25)), 11),
      ...(squashed ? impact : []),
      ...(height === 0 && !squashed ? speedLines(center.y - tall) : []),
    ],
  };
}

function speedLines(ballTop: number): Piece[] {
  return [-1, 0, 1].map((side) => {
    const start = at(MIDDLE + side * 58, ballTop - (side === 0 ? 45 : 15));
    return flick(straight(start, reach(start, 0, 130)), 10, MOTION);
  });
}

export const bouncingBall: Template = { id: 'bouncing-ball', frames: () => POSES.map(frame) };
