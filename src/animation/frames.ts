import type { FrameArt, FrameDrawing, FrameTiming } from '../types/frame';
import type { Project } from '../types/project';
import { newId } from '../utils/ids';

const PLAIN_TIMING: FrameTiming = { hold: 1, wiggle: false };
const BLANK_ART: FrameArt = { strokes: [], fills: [], texts: [] };
const WIGGLE_SEEDS = 1_000_000;

export function timingOf(project: Pick<Project, 'frameTiming'>, frameId: string): FrameTiming {
  return project.frameTiming[frameId] ?? PLAIN_TIMING;
}

export function artOf({ strokes, fills, texts }: FrameArt): FrameArt {
  return { strokes, fills, texts };
}

export function newDrawing(projectId: string, art: FrameArt = BLANK_ART): FrameDrawing {
  const wiggleSeed = Math.floor(Math.random() * WIGGLE_SEEDS);
  return { id: newId(), projectId, wiggleSeed, rasterCachePath: null, ...artOf(art) };
}

/** The `order` that puts a new item after everything in the frame. */
export function nextOrder({ strokes, fills, texts }: FrameArt): number {
  return 1 + Math.max(...[strokes, fills, texts].map((list) => list[list.length - 1]?.order ?? 0));
}
