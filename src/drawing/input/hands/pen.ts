// Gesture-handler gives a pen's pressure to the gesture and not to a contact. This file works out
// which contact is the pen; when the events leave that open, none is. See docs/input.md.
import { discardMark, drawingContact, extendMark, isEstablished, startMark } from './marks';
import { regrip } from './pinch';
import type { Contact, Turn } from './state';

/** With a pen on the glass, whatever else touches it is the hand that holds the pen. */
function restFingers(turn: Turn): void {
  'worklet';
  const { hands } = turn;
  for (const contact of hands.contacts) {
    if (contact.role === 'viewing') contact.role = 'resting';
  }
  hands.penSeen = true;
  hands.tap = null;
  regrip(turn);
}

export function startPen(turn: Turn, pen: Contact): void {
  'worklet';
  const rival = drawingContact(turn);
  if (rival) discardMark(turn, rival);
  restFingers(turn);
  pen.device = 'pen';
  for (const contact of turn.hands.contacts) contact.inDoubt = false;
  startMark(turn, pen);
}

export function isPenDrawing(turn: Turn): boolean {
  'worklet';
  return drawingContact(turn)?.device === 'pen';
}

/** A pen is down, but it may be any of the contacts or none of them. */
function distrustContacts(turn: Turn): void {
  'worklet';
  const finger = drawingContact(turn);
  if (finger && !isEstablished(turn, finger)) discardMark(turn, finger);
  for (const contact of turn.hands.contacts) contact.inDoubt = true;
  restFingers(turn);
}

/** On a phone: `contact` has landed beside others, and the gesture's device is a pen. */
export function suspectPen(turn: Turn, contact: Contact): void {
  'worklet';
  const { hands } = turn;
  if (hands.contacts.some((other) => other !== contact && other.inDoubt)) return;
  if (hands.gestureDevice === 'pen') {
    // Android says "pen" for the rest of a gesture that a pen began, so wait for proof.
    hands.suspect = contact;
  } else {
    startPen(turn, contact);
  }
}

export function takeReading(turn: Turn, pressure: number | null, suspect: Contact | null): void {
  'worklet';
  const { hands } = turn;
  // Phones repeat the last reading after the pen has gone, so only a change is news.
  const isNews = pressure !== null && !Object.is(pressure, hands.reading);
  const isLift = hands.liftReadingDue;
  hands.reading = pressure;
  hands.liftReadingDue = false;
  if (turn.readingLeads || hands.contacts.length === 0) return;

  const drawing = drawingContact(turn);
  if (drawing?.device === 'pen') {
    if (hands.moveHeld || isNews) extendMark(turn, drawing);
  } else if (isNews && suspect) {
    startPen(turn, suspect);
  } else if (isNews && !isLift) {
    distrustContacts(turn);
  }
}
