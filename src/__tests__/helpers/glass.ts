import { PointerType } from 'react-native-gesture-handler';

const POINTER_TYPES = {
  pen: PointerType.STYLUS,
  finger: PointerType.TOUCH,
  mouse: PointerType.MOUSE,
};

/**
 * Turns what hands do into the callbacks of a Pan with `minDistance(0)`, in the order that
 * gesture-handler 2.32 sends them on each platform. `send(callback, event)` delivers one.
 */
abstract class Glass {
  protected contacts = [];
  protected stylusData;
  protected pointerType;
  protected active = false;

  constructor(protected send) {}

  down(device, x, y, pressure = 0.5) {
    let id = 0;
    while (this.contacts.some((other) => other.id === id)) id++;
    const contact = { id, device, x, y, pressure };
    this.contacts = [...this.contacts, contact].sort((a, b) => a.id - b.id);
    this.landed(contact, this.contacts.length === 1);
    return contact;
  }

  move(contact, x, y, pressure = contact.pressure) {
    const hasMoved = x !== contact.x || y !== contact.y;
    this.moved(Object.assign(contact, { x, y, pressure }), hasMoved);
  }

  up(contact) {
    contact.pressure = 0;
    this.touch('onTouchesUp', contact);
    this.lifted();
    this.contacts = this.contacts.filter((other) => other !== contact);
    if (this.contacts.length === 0) this.finalize();
  }

  cancel() {
    this.touch('onTouchesCancelled', ...this.contacts);
    this.contacts = [];
    this.finalize();
  }

  protected abstract landed(contact, isFirst: boolean): void;
  protected abstract moved(contact, hasMoved: boolean): void;
  protected lifted() {}

  protected touch(callback, ...contacts) {
    const changedTouches = contacts.map(({ id, x, y }) => ({ id, x, y }));
    this.send(callback, { changedTouches, pointerType: this.pointerType });
  }

  protected pan(callback) {
    this.send(callback, { stylusData: this.stylusData, pointerType: this.pointerType });
  }

  /** Phones keep the old reading when the contact they look at is no pen. */
  protected readIfPen({ device, pressure }) {
    if (device === 'pen') this.stylusData = { pressure };
  }

  private finalize() {
    this.pan('onFinalize');
    this.stylusData = undefined;
    this.active = false;
  }
}

/** web/handlers/PanGestureHandler.ts: each pointer's own update comes before its touch move. */
export class WebGlass extends Glass {
  protected landed(contact, isFirst) {
    if (isFirst) {
      this.pointerType = POINTER_TYPES[contact.device];
      this.readIfPen(contact);
      this.pan('onBegin');
      this.pan('onUpdate');
    }
    this.touch('onTouchesDown', contact);
  }

  protected moved(contact) {
    this.stylusData = undefined;
    this.readIfPen(contact);
    this.pan('onUpdate');
    this.touch('onTouchesMove', contact);
  }

  /** A pen above the glass makes updates, and no touch events. */
  hover() {
    this.stylusData = { pressure: 0 };
    this.pan('onUpdate');
  }
}

/** PanGestureHandler.kt: the type is the first contact's, and the reading the lowest id's. */
export class AndroidGlass extends Glass {
  protected landed(contact, isFirst) {
    if (isFirst) {
      this.pointerType = POINTER_TYPES[contact.device];
      this.readIfPen(contact);
      this.pan('onBegin');
    }
    this.touch('onTouchesDown', contact);
    if (!isFirst) this.update();
  }

  protected moved(contact, hasMoved) {
    if (hasMoved) this.touch('onTouchesMove', contact);
    this.update();
  }

  protected lifted() {
    if (this.contacts.length > 1) this.update();
  }

  private update() {
    this.readIfPen(this.contacts[0]);
    this.pan('onUpdate');
  }
}

/** RNPanHandler.m: both come from `anyObject` of the touches, and the first move has no update. */
export class IosGlass extends Glass {
  constructor(
    send,
    private anyOf = (contacts) => contacts.find(({ device }) => device === 'pen') ?? contacts[0],
  ) {
    super(send);
  }

  protected landed(contact, isFirst) {
    const chosen = this.anyOf(this.contacts);
    this.pointerType = POINTER_TYPES[chosen.device];
    this.readIfPen(chosen);
    this.touch('onTouchesDown', contact);
    if (isFirst) this.pan('onBegin');
    else if (this.active) this.pan('onUpdate');
  }

  protected moved(contact) {
    this.touch('onTouchesMove', contact);
    this.readIfPen(this.anyOf(this.contacts));
    if (this.active) this.pan('onUpdate');
    this.active = true;
  }

  protected lifted() {
    this.readIfPen(this.anyOf(this.contacts));
  }

  /** A Pencil that the event holds, but that UIKit did not give to this recogniser. */
  unseenPen(pressure) {
    this.stylusData = { pressure };
    this.pan('onUpdate');
  }
}
