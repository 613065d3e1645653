import { latticeRandom } from '../../utils/noise';

/** A seeded curl of about 200 paper pixels, as [x, y, pressure]. */
export function curl(seed, paper = { width: 1080, height: 1080 }, count = 24) {
  const random = (index) => latticeRandom(seed, index, 7);
  let x = 100 + random(0) * (paper.width - 200);
  let y = 100 + random(1) * (paper.height - 200);
  let heading = random(2) * 2 * Math.PI;
  const turn = (random(3) - 0.5) * 0.4;
  return Array.from({ length: count }, (_, index) => {
    x += 8 * Math.cos((heading += turn));
    y += 8 * Math.sin(heading);
    return [x, y, 0.3 + 0.4 * Math.sin((Math.PI * index) / count)];
  });
}

/** A frame of curls. */
export function doodleArt(count, { brushStyle = 'pen', size = 10, seed = 0, paper } = {}) {
  const strokes = Array.from({ length: count }, (_, index) => ({
    id: `doodle-${seed}-${index}`,
    order: index + 1,
    kind: 'brush',
    brushStyle,
    color: '#203050',
    size,
    closed: false,
    points: curl(seed * 10_000 + index, paper).map(([x, y, pressure]) => ({ x, y, pressure })),
  }));
  return { strokes, fills: [], texts: [] };
}
