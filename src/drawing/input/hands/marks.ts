import type { Point } from '../../../types/geometry';
import type { InputSample } from '../../../types/input';
import { placePaper, toPaper } from '../viewport';
import { settleView } from './pinch';
import type { Contact, Turn } from './state';

/** Less travel than this, in screen points, may be a finger or a palm settling on the glass. */
const SETTLING_TRAVEL = 20;
/** The second finger of a pinch lands within this time, and before the first has gone this far. */
const PINCH_DELAY_MS = 250;
const PINCH_TRAVEL = 150;

export function drawingContact(turn: Turn): Contact | undefined {
  'worklet';
  return turn.hands.contacts.find((contact) => contact.role === 'drawing');
}

export function isDeliberate(contact: Contact): boolean {
  'worklet';
  return contact.device !== 'finger' || contact.travel > SETTLING_TRAVEL;
}

/** Whether its mark is too far along to be the start of a pinch. */
export function isEstablished(turn: Turn, contact: Contact): boolean {
  'worklet';
  return (
    contact.device !== 'finger' ||
    contact.travel > PINCH_TRAVEL ||
    (isDeliberate(contact) && turn.time - contact.landedAt > PINCH_DELAY_MS)
  );
}

function sampleAt(turn: Turn, point: Point, pressure: number | null, time: number): InputSample {
  'worklet';
  const { x, y } = toPaper(point, placePaper(turn.viewport, turn.area, turn.paper));
  return { x, y, pressure: pressure ?? NaN, time };
}

function pressureOf(turn: Turn, contact: Contact): number | null {
  'worklet';
  return contact.device === 'pen' ? turn.hands.reading : null;
}

export function startMark(turn: Turn, contact: Contact): void {
  'worklet';
  settleView(turn);
  contact.role = 'drawing';
  turn.intents.push({
    type: 'start',
    sample: sampleAt(turn, contact.origin, pressureOf(turn, contact), contact.landedAt),
    device: contact.device,
    screenScale: placePaper(turn.viewport, turn.area, turn.paper).scale,
  });
}

export function extendMark(turn: Turn, contact: Contact): void {
  'worklet';
  turn.hands.moveHeld = false;
  turn.intents.push({
    type: 'move',
    sample: sampleAt(turn, contact, pressureOf(turn, contact), turn.time),
  });
}

export function endMark(turn: Turn, contact: Contact): void {
  'worklet';
  turn.hands.moveHeld = false;
  turn.intents.push({ type: 'end', sample: sampleAt(turn, contact, null, turn.time) });
}

export function discardMark(turn: Turn, contact: Contact): void {
  'worklet';
  contact.role = 'resting';
  turn.intents.push({ type: 'discard' });
}
