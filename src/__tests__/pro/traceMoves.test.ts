import * as fc from 'fast-check';
import { fittedTrace, followContacts } from '../../drawing/input/traceMoves';

const paper = { width: 1080, height: 1080 };
const fitted = fittedTrace(paper);
const at = (x, y) => ({ x, y });

/** The spot of the photo that lies under a point of the paper. */
function spotUnder({ x, y, scale, rotation }, point) {
  const angle = Math.atan2(point.y - y, point.x - x) - (rotation * Math.PI) / 180;
  const distance = Math.hypot(point.x - x, point.y - y) / scale;
  return [distance * Math.cos(angle), distance * Math.sin(angle)];
}

test('one contact drags the photo', () => {
  expect(followContacts(fitted, [at(10, 10)], [at(40, -10)], paper)).toEqual({
    ...fitted,
    x: 570,
    y: 520,
  });
});

test('the photo stays under both fingers as they spread and turn', () => {
  const near = (x, y) =>
    fc.record({
      x: fc.integer({ min: x - 50, max: x + 50 }),
      y: fc.integer({ min: y - 50, max: y + 50 }),
    });
  const before = fc.tuple(near(400, 500), near(700, 500));
  const after = fc.tuple(near(500, 300), near(550, 800));
  fc.assert(
    fc.property(before, after, (from, to) => {
      const photo = { ...fitted, scale: 1.5, rotation: 170 };
      const moved = followContacts(photo, from, to, paper);
      expect(Math.abs(moved.rotation)).toBeLessThanOrEqual(180);
      for (const finger of [0, 1]) {
        expect(spotUnder(moved, to[finger])).toEqual(
          spotUnder(photo, from[finger]).map((value) => expect.closeTo(value, 6)),
        );
      }
    }),
    { seed: 7 },
  );
});

test('the photo cannot be lost off the paper, or pinched to nothing', () => {
  expect(followContacts(fitted, [at(0, 0)], [at(9000, -9000)], paper)).toMatchObject(
    at(1080, expect.closeTo(0)),
  );
  const apart = [at(0, 0), at(900, 0)];
  expect(followContacts(fitted, apart, [at(5, 5), at(6, 5)], paper).scale).toBe(0.1);
  expect(followContacts(fitted, apart, [at(5, 5), at(5, 5)], paper).scale).toBe(1);
});
