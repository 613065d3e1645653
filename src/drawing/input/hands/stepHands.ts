import type { PointerDevice } from '../../../types/input';
import { changeViewport } from '../viewport';
import {
  discardMark,
  drawingContact,
  endMark,
  extendMark,
  isDeliberate,
  isEstablished,
  startMark,
} from './marks';
import { isPenDrawing, startPen, suspectPen, takeReading } from './pen';
import { followGrip, hasSlipped, moveView, regrip, settleView, viewingContacts } from './pinch';
import {
  distance,
  idleHands,
  type Contact,
  type HandEvent,
  type Hands,
  type HandSetting,
  type Touch,
  type Turn,
} from './state';
import { countTapFinger, liftTapFinger } from './taps';

const STRIDE = 4;
/** A lone finger that has done nothing for this long is a palm, not half of a pinch. */
const PALM_REST_MS = 1000;

function assignFinger(turn: Turn, finger: Contact): void {
  'worklet';
  const { hands } = turn;
  const drawing = drawingContact(turn);
  const viewing = viewingContacts(turn);
  if (drawing) {
    if (isEstablished(turn, drawing)) return;
    discardMark(turn, drawing);
    drawing.role = 'viewing';
  } else if (viewing.length === 0 && !turn.stylusOnly && !hands.penSeen) {
    startMark(turn, finger);
    return;
  } else if (viewing.length === 1 && !hands.grip) {
    if (turn.time - viewing[0].landedAt > PALM_REST_MS) viewing[0].role = 'resting';
  }
  finger.role = 'viewing';
  regrip(turn);
}

function land(turn: Turn, touches: Touch[], gestureDevice: PointerDevice): void {
  'worklet';
  const { hands } = turn;
  for (const { id, x, y } of touches) {
    const isAlone = hands.contacts.length === 0 && touches.length === 1;
    const contact: Contact = {
      id,
      x,
      y,
      role: 'resting',
      device: isAlone ? gestureDevice : 'finger',
      inDoubt: !isAlone && !isPenDrawing(turn),
      origin: { x, y },
      landedAt: turn.time,
      travel: 0,
      strideStart: { x, y },
    };
    hands.contacts.push(contact);
    countTapFinger(turn);
    if (contact.device === 'pen') startPen(turn, contact);
    else if (contact.device === 'mouse') startMark(turn, contact);
    else assignFinger(turn, contact);

    if (contact.inDoubt && gestureDevice === 'pen' && touches.length === 1 && !turn.readingLeads) {
      suspectPen(turn, contact);
    }
  }
  hands.gestureDevice = gestureDevice;
}

/** Moves the touch's contact, if it has one. */
function follow(turn: Turn, touch: Touch): Contact | undefined {
  'worklet';
  const { hands } = turn;
  const contact = hands.contacts.find(({ id }) => id === touch.id);
  if (!contact) return undefined;
  // iOS sends no reading after a pen's first move.
  if (contact.role === 'drawing' && hands.moveHeld) extendMark(turn, contact);
  contact.x = touch.x;
  contact.y = touch.y;
  const stride = distance(contact.strideStart, contact);
  if (stride >= STRIDE) {
    contact.travel += stride;
    contact.strideStart = { x: touch.x, y: touch.y };
  }
  if (hasSlipped(contact)) hands.tap = null;
  return contact;
}

function move(turn: Turn, touches: Touch[]): void {
  'worklet';
  const { hands, readingLeads } = turn;
  for (const touch of touches) {
    const contact = follow(turn, touch);
    if (!contact) continue;
    if (readingLeads && hands.reading !== null && !isPenDrawing(turn)) startPen(turn, contact);
    if (contact.role !== 'drawing') continue;
    if (contact.device === 'pen' && !readingLeads) hands.moveHeld = true;
    else extendMark(turn, contact);
  }
  followGrip(turn);
}

function lift(turn: Turn, touches: Touch[]): void {
  'worklet';
  const { hands } = turn;
  for (const touch of touches) {
    const contact = follow(turn, touch);
    if (!contact) continue;
    hands.contacts.splice(hands.contacts.indexOf(contact), 1);
    if (contact.role === 'drawing') endMark(turn, contact);
    if (contact.role === 'viewing') regrip(turn);
    if (contact.device === 'pen') hands.liftReadingDue = true;
    liftTapFinger(turn, contact);
  }
}

/** A call that comes in keeps the stroke. The system also cancels palms, and those leave nothing. */
function cancel(turn: Turn): void {
  'worklet';
  const drawing = drawingContact(turn);
  if (drawing && isDeliberate(drawing)) endMark(turn, drawing);
  else if (drawing) discardMark(turn, drawing);
  settleView(turn);
  Object.assign(turn.hands, idleHands());
}

/** Decides what one event means. It changes `hands`, and depends on nothing but its arguments. */
export function stepHands(hands: Hands, event: HandEvent, setting: HandSetting): Turn {
  'worklet';
  const turn: Turn = { ...setting, hands, intents: [] };
  const { suspect } = hands;
  hands.suspect = null;
  switch (event.type) {
    case 'down':
      land(turn, event.touches, event.device);
      break;
    case 'move':
      move(turn, event.touches);
      break;
    case 'up':
      lift(turn, event.touches);
      break;
    case 'reading':
      takeReading(turn, event.pressure, suspect);
      break;
    case 'cancel':
      cancel(turn);
      break;
    case 'wheel':
      if (hands.contacts.length > 0) break;
      moveView(turn, 'wheel');
      turn.viewport = changeViewport(turn.viewport, turn.area, turn.paper, event.change);
      break;
    case 'wheelStopped':
      if (hands.viewMover === 'wheel') settleView(turn);
      break;
  }
  return turn;
}
