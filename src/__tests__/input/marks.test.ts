import { handRig, PLATFORMS } from './handRig';

const rowsOf = (mark) => [...new Set(mark.samples.map(({ y }) => Math.round(y)))];
const pressuresOf = (mark) => mark.samples.map(({ pressure }) => pressure).filter((p) => p > 0);

function penLine({ glass, slide }, y) {
  const pen = glass.down('pen', 108, y + 8, 0.2);
  slide(pen, 308, y + 8, { pressure: 0.8 });
  glass.up(pen);
}

describe.each(PLATFORMS)('in the event order of %s', (platform) => {
  test('each place of a pen gets its own pressure, and the lift gets none', () => {
    const rig = handRig(platform);
    penLine(rig, 100);
    const [{ device, samples }] = rig.marks();
    expect(device).toBe('pen');
    expect(samples.at(-1)).toMatchObject({ x: 300, y: 100, pressure: NaN });
    for (let x = 140; x <= 300; x += 20) {
      const sample = samples.find((candidate) => Math.round(candidate.x) === x);
      expect(sample.pressure).toBeCloseTo(0.2 + (0.6 * (x - 100)) / 200);
    }
    expect(samples.map(({ x }) => Math.round(x))).toContain(120);
  });

  test('a pen tap keeps its pressure, and pressing in place is heard', () => {
    const { glass, marks } = handRig(platform);
    glass.up(glass.down('pen', 50, 50, 0.3));
    const pen = glass.down('pen', 50, 50, 0.1);
    glass.move(pen, 50, 50, 0.5);
    glass.move(pen, 50, 50, 0.9);
    glass.up(pen);
    expect(marks().map((mark) => Math.max(...pressuresOf(mark)))).toEqual([0.3, 0.9]);
  });

  test('H1: a palm that lands, slides and lifts does not disturb the pen', () => {
    const { glass, slide, marks, types, viewport } = handRig(platform);
    const pen = glass.down('pen', 108, 108);
    slide(pen, 200, 108);
    const palm = glass.down('finger', 400, 400);
    for (let step = 1; step <= 5; step++) {
      slide(palm, 400 + step * 20, 400 + step * 20, { steps: 1 });
      slide(pen, 200 + step * 20, 108, { steps: 1 });
    }
    glass.up(palm);
    slide(pen, 408, 108);
    glass.up(pen);
    expect(types()).toEqual(['start', 'end']);
    expect(rowsOf(marks()[0])).toEqual([100]);
    expect(marks()[0].samples.at(-1).x).toBe(400);
    expect(viewport.value.zoom).toBe(1);
  });

  test('a palm left behind by the pen stays idle, and the pen draws again beside it', () => {
    const rig = handRig(platform);
    const pen = rig.glass.down('pen', 108, 108);
    rig.slide(pen, 200, 108);
    const palm = rig.glass.down('finger', 400, 400);
    rig.glass.up(pen);
    rig.slide(palm, 500, 500);
    rig.glass.up(rig.glass.down('finger', 450, 550));
    penLine(rig, 200);
    rig.glass.up(palm);
    expect(rig.types()).toEqual(['start', 'end', 'start', 'end']);
    expect(rig.marks().map(rowsOf)).toEqual([[100], [200]]);
  });

  test.each(['pen', 'finger'])('H5: a %s stroke survives a system cancel', (device) => {
    const { glass, slide, marks } = handRig(platform);
    slide(glass.down(device, 108, 108), 308, 108, { ms: 200 });
    glass.cancel();
    expect(marks().map(({ samples }) => samples.at(-1).x)).toEqual([300]);
  });

  test('a palm that the system cancels leaves nothing', () => {
    const { glass, slide, types } = handRig(platform);
    slide(glass.down('finger', 400, 400), 404, 403, { ms: 200 });
    glass.cancel();
    expect(types()).toEqual(['start', 'discard']);
  });

  test.each([
    ['slow and short', 160, 50],
    ['all in one millisecond', 400, 0],
  ])('a finger stroke well under way (%s) outlasts a second finger', (_, x, ms) => {
    const { glass, slide, marks, types } = handRig(platform);
    const finger = glass.down('finger', 108, 108);
    slide(finger, x, 108, { ms });
    const other = glass.down('finger', 300, 400);
    slide(other, 300, 500);
    slide(finger, 508, 108);
    glass.up(finger);
    glass.up(other);
    expect(types()).toEqual(['start', 'end']);
    expect(rowsOf(marks()[0])).toEqual([100]);
  });

  test('stylus-only: a finger neither marks nor moves the paper, and a mouse draws', () => {
    const { glass, slide, marks, types } = handRig(platform, { stylusOnly: true });
    for (const device of ['finger', 'mouse']) {
      const contact = glass.down(device, 108, 108);
      slide(contact, 308, 108);
      glass.up(contact);
    }
    expect(types()).toEqual(['start', 'end']);
    expect(marks()[0].device).toBe('mouse');
  });
});

describe.each([true, false])('a palm lands first (stylus-only: %s)', (stylusOnly) => {
  function palmThenPen(rig) {
    const palm = rig.glass.down('finger', 400, 400);
    rig.slide(palm, 403, 402, { ms: 150 });
    penLine(rig, 100);
    rig.slide(palm, 440, 440);
    penLine(rig, 200);
    rig.glass.up(palm);
    return rig;
  }

  test.each(['web', 'ios'])('H2: on %s the pen draws two strokes with pressure', (platform) => {
    const { marks, types } = palmThenPen(handRig(platform, { stylusOnly }));
    expect(marks().map(rowsOf)).toEqual([[100], [200]]);
    for (const mark of marks()) {
      expect(mark.device).toBe('pen');
      expect(mark.samples[0].x).toBe(100);
      expect(Math.max(...pressuresOf(mark))).toBeCloseTo(0.8);
    }
    expect(types()).not.toContain('viewMoving');
  });

  test.each([
    ['android', undefined],
    ['ios', (contacts) => contacts[0]],
  ])('H2: where %s shows only the palm, nothing is drawn', (platform, anyOf) => {
    const { marks, types } = palmThenPen(handRig(platform, { stylusOnly, anyOf }));
    expect(marks()).toEqual([]);
    if (stylusOnly) expect(types()).toEqual([]);
  });

  test('on iOS, pressure from a Pencil that has no contact never makes the palm draw', () => {
    const { glass, slide, marks } = handRig('ios', { stylusOnly });
    const palm = glass.down('finger', 400, 400);
    glass.unseenPen(0.3);
    slide(palm, 500, 500);
    glass.unseenPen(0.4);
    glass.up(palm);
    expect(marks()).toEqual([]);
  });
});

test('on the web a hovering pen does not take over a finger stroke', () => {
  const { glass, slide, marks } = handRig('web');
  const finger = glass.down('finger', 108, 108);
  glass.hover();
  slide(finger, 308, 108);
  glass.up(finger);
  expect(marks().map(({ device }) => device)).toEqual(['finger']);
  expect(pressuresOf(marks()[0])).toEqual([]);
});
