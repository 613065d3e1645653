import type { Contact, Turn } from './state';

/** From the first finger landing to the last one lifting. */
const TAP_MS = 400;

/** Call once a contact has joined. A tap starts on clear glass, and all land before any lifts. */
export function countTapFinger({ hands, time }: Turn): void {
  'worklet';
  if (hands.contacts.length === 1) hands.tap = { startedAt: time, fingers: 1, lifting: false };
  else if (hands.tap && !hands.tap.lifting) hands.tap.fingers++;
  else hands.tap = null;
}

/** Call once a contact has left. */
export function liftTapFinger({ hands, time, intents }: Turn, contact: Contact): void {
  'worklet';
  const { tap } = hands;
  if (!tap) return;
  tap.lifting = true;
  if (contact.role !== 'viewing' || time - tap.startedAt > TAP_MS) {
    hands.tap = null;
  } else if (hands.contacts.length === 0) {
    if (tap.fingers === 2) intents.push({ type: 'undo' });
    if (tap.fingers === 3) intents.push({ type: 'redo' });
  }
}
