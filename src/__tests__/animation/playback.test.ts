import { playbackTicks } from '../../animation/playback';

const project = (frames, playMode, frameTiming = {}) => ({
  frameOrder: [...frames],
  playMode,
  frameTiming,
});
const held = (hold, wiggle = false) => ({ hold, wiggle });
const spell = (ticks) => ticks.map((tick) => tick.frameId + (tick.variant ?? '')).join(' ');

it.each([
  ['AB', 'forward', { B: held(3) }, 'A B B B'],
  ['ABC', 'reverse', { A: held(2) }, 'C B A A'],
  ['ABC', 'pingpong', {}, 'A B C B'],
  ['ABC', 'pingpong', { A: held(2), B: held(2), C: held(3) }, 'A A B B C C C B B'],
  ['AB', 'pingpong', {}, 'A B'],
  ['A', 'pingpong', {}, 'A'],
  ['AB', 'forward', { B: held(4, true) }, 'A B1 B2 B0 B1'],
  ['A', 'forward', { A: held(1, true) }, 'A0 A1 A2'],
  ['AB', 'forward', { A: held(1, true) }, 'A0 B A2 B A1 B'],
])('plays %s %s with %j as %s', (frames, playMode, timing, expected) => {
  expect(spell(playbackTicks(project(frames, playMode, timing)))).toBe(expected);
});

it('leaves a short wiggling loop unrepeated for paper', () => {
  const short = project('A', 'forward', { A: held(2, true) });
  expect(spell(playbackTicks(short, { repeatToWiggle: false }))).toBe('A0 A1');
});
