import { changeViewport } from '../viewport';
import { distance, type Contact, type Grip, type Turn } from './state';

/** Fingers that stay this near to where they landed are tapping, in screen points. */
const TAP_SLIP = 8;
/** Closer fingers than this can't be told apart well enough to set a zoom. */
const LEAST_SPREAD = 8;

export function viewingContacts(turn: Turn): Contact[] {
  'worklet';
  return turn.hands.contacts.filter((contact) => contact.role === 'viewing');
}

export function hasSlipped(contact: Contact): boolean {
  'worklet';
  return distance(contact.origin, contact) > TAP_SLIP;
}

function gripOf(turn: Turn, fingers: Contact[]): Grip {
  'worklet';
  const middle = { x: 0, y: 0 };
  for (const finger of fingers) {
    middle.x += finger.x / fingers.length;
    middle.y += finger.y / fingers.length;
  }
  let spread = 0;
  for (const finger of fingers) spread += distance(middle, finger) / fingers.length;
  return { viewport: turn.viewport, middle, spread: Math.max(spread, LEAST_SPREAD) };
}

export function moveView(turn: Turn, mover: 'fingers' | 'wheel'): void {
  'worklet';
  if (!turn.hands.viewMover) turn.intents.push({ type: 'viewMoving' });
  turn.hands.viewMover = mover;
}

export function settleView(turn: Turn): void {
  'worklet';
  if (turn.hands.viewMover) turn.intents.push({ type: 'viewSettled' });
  turn.hands.viewMover = null;
}

/** Measures afresh when a finger joins or leaves, so that nothing jumps. */
export function regrip(turn: Turn): void {
  'worklet';
  const { hands } = turn;
  const fingers = viewingContacts(turn);
  // It takes two fingers to start moving the view, and the last one down can still drag it.
  const needed = hands.viewMover === 'fingers' ? 1 : 2;
  hands.grip = fingers.length >= needed ? gripOf(turn, fingers) : null;
  if (!hands.grip && hands.viewMover === 'fingers') settleView(turn);
}

/** Keeps the gripped part of the paper under the fingers. */
export function followGrip(turn: Turn): void {
  'worklet';
  const { grip, viewMover } = turn.hands;
  if (!grip) return;
  const fingers = viewingContacts(turn);
  if (viewMover !== 'fingers' && !fingers.some(hasSlipped)) return;
  moveView(turn, 'fingers');
  const { middle, spread } = gripOf(turn, fingers);
  turn.viewport = changeViewport(grip.viewport, turn.area, turn.paper, {
    from: grip.middle,
    to: middle,
    factor: spread / grip.spread,
  });
}
