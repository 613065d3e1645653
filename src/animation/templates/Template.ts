import type { Stroke } from '../../types/frame';
import type { Point } from '../../types/geometry';

export type TemplateId = 'bouncing-ball' | 'stickman-wave' | 'walking-blob' | 'blinking-eye';

/** A stroke, or a fill given by its outline. As in the editor, fills lie under all the strokes. */
export type Piece =
  Omit<Stroke, 'id' | 'order'> | { kind: 'fill'; color: string; outline: Point[] };

export interface TemplateFrame {
  hold: number;
  pieces: Piece[];
}

/** A loop on square paper, played forward at a new project's speed. */
export interface Template {
  id: TemplateId;
  frames(): TemplateFrame[];
}
