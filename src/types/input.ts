import type { Point } from './geometry';

export type PointerDevice = 'pen' | 'finger' | 'mouse';

/** One report from the drawing contact, in paper pixels and milliseconds. */
export interface InputSample extends Point {
  /** As the device gave it; NaN when it gave none. */
  pressure: number;
  time: number;
}

/** What the hands on the drawing area mean. Every `start` is followed by `end` or `discard`. */
export type HandIntent =
  | {
      type: 'start';
      sample: InputSample;
      device: PointerDevice;
      /** Screen points per paper pixel. The view does not move until the mark is over. */
      screenScale: number;
    }
  | { type: 'move'; sample: InputSample }
  | { type: 'end'; sample: InputSample }
  | { type: 'discard' }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'viewMoving' }
  | { type: 'viewSettled' };
