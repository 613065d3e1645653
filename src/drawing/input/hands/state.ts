import type { Point, Size, Viewport } from '../../../types/geometry';
import type { HandIntent, PointerDevice } from '../../../types/input';
import type { ViewChange } from '../viewport';

/** A place in the drawing area, in screen points. Ids are reused once a contact lifts. */
export interface Touch extends Point {
  id: number;
}

export type HandEvent =
  /** `device` describes the whole gesture, so it is sure only for a contact that lands alone. */
  | { type: 'down'; touches: Touch[]; device: PointerDevice }
  | { type: 'move' | 'up'; touches: Touch[] }
  /** The gesture's pen pressure, which names no contact; null when it has none. */
  | { type: 'reading'; pressure: number | null }
  /** The gesture is over, whatever is still down. */
  | { type: 'cancel' }
  | { type: 'wheel'; change: ViewChange }
  | { type: 'wheelStopped' };

export interface Contact extends Touch {
  /** A resting contact does nothing until it lifts, unless it proves to be the pen. */
  role: 'drawing' | 'viewing' | 'resting';
  device: PointerDevice;
  /** The events have not ruled out that this finger is a pen, or that one is down beside it. */
  inDoubt: boolean;
  origin: Point;
  landedAt: number;
  /** Its path's length, counted in strides so that trembling in place adds nothing. */
  travel: number;
  strideStart: Point;
}

/** Where the viewing fingers and the view were when a finger last joined or left them. */
export interface Grip {
  viewport: Viewport;
  middle: Point;
  spread: number;
}

/** All that is remembered between events. It is changed in place and holds no samples. */
export interface Hands {
  contacts: Contact[];
  reading: number | null;
  gestureDevice: PointerDevice;
  /** The contact that has just landed, and is the pen if a new reading comes next. */
  suspect: Contact | null;
  /** The pen's last move waits for its reading. */
  moveHeld: boolean;
  /** The next reading may still be that of the pen which lifted. */
  liftReadingDue: boolean;
  /** A pen has been down since the glass was last clear, so fingers are its hand. */
  penSeen: boolean;
  /** The fingers of a tap that is still possible. */
  tap: { startedAt: number; fingers: number; lifting: boolean } | null;
  grip: Grip | null;
  viewMover: 'fingers' | 'wheel' | null;
}

export interface HandSetting {
  time: number;
  viewport: Viewport;
  area: Size;
  paper: Size;
  stylusOnly: boolean;
  /** A reading comes just before the move of its own contact (the web), not after (phones). */
  readingLeads: boolean;
}

/** The handling of one event. `viewport` and `intents` are its result. */
export interface Turn extends HandSetting {
  hands: Hands;
  intents: HandIntent[];
}

export function idleHands(): Hands {
  'worklet';
  return {
    contacts: [],
    reading: null,
    gestureDevice: 'finger',
    suspect: null,
    moveHeld: false,
    liftReadingDue: false,
    penSeen: false,
    tap: null,
    grip: null,
    viewMover: null,
  };
}

export function distance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}
