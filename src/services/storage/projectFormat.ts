import { FPS_RANGE, HOLD_RANGE, ONION_DEPTH_RANGE, PAPER_SIZES } from '../../config/limits';
import type { FrameTiming } from '../../types/frame';
import { ASPECTS, PLAY_MODES } from '../../types/project';
import type { Project, TraceUnderlay } from '../../types/project';
import { cachePath } from './paths';
import { StorageError } from './StorageError';
import * as stored from './storedJson';

export interface StoredProject extends Project {
  /** Which file of each frame is the current one, in the order of `frameOrder`. */
  frameRevisions: string[];
}

// A character of a name can be many code units.
const MAX_NAME_UNITS = 2000;
// Eleven hours at the top speed: far past what can be drawn, and still quick to refuse.
const MAX_FRAMES = 1_000_000;

const isTiming = stored.objectWith<FrameTiming>({
  hold: stored.wholeWithin(HOLD_RANGE),
  wiggle: stored.isFlag,
});

const isTrace = stored.objectWith<TraceUnderlay>({
  projectId: stored.isId,
  imagePath: stored.isPngPath,
  opacity: stored.within({ min: 0, max: 1 }),
  transform: stored.objectWith<TraceUnderlay['transform']>({
    x: stored.isNumber,
    y: stored.isNumber,
    scale: stored.isNumber,
    rotation: stored.isNumber,
  }),
});

const isProject = stored.objectWith<StoredProject>({
  id: stored.isId,
  name: stored.textUpTo(MAX_NAME_UNITS),
  aspect: stored.oneOf(ASPECTS),
  width: stored.isNumber,
  height: stored.isNumber,
  transparentBg: stored.isFlag,
  bgColor: stored.isColor,
  fps: stored.within(FPS_RANGE),
  playMode: stored.oneOf(PLAY_MODES),
  onionPrev: stored.wholeWithin(ONION_DEPTH_RANGE),
  onionNext: stored.wholeWithin(ONION_DEPTH_RANGE),
  onionLoop: stored.isFlag,
  frameOrder: stored.listOf(stored.isId, { min: 1, max: MAX_FRAMES }),
  frameRevisions: stored.listOf(stored.isId, { max: MAX_FRAMES }),
  frameTiming: (value) => stored.isObject(value) && Object.values(value).every(isTiming),
  templateId: stored.orNull(stored.isId),
  thumbnailPath: stored.isPngPath,
  trace: stored.orNull(isTrace),
  createdAt: stored.isDate,
  updatedAt: stored.isDate,
});

/** The folder's name is the project's id, whatever the file says. Throws a StorageError. */
export function parseProject(text: string | null, id: string): StoredProject {
  const project = stored.parseStored<StoredProject>(text, isProject);
  const { aspect, width, height, frameOrder, frameRevisions, trace } = project;
  const consistent =
    width === PAPER_SIZES[aspect].width &&
    height === PAPER_SIZES[aspect].height &&
    frameRevisions.length === frameOrder.length &&
    new Set(frameOrder).size === frameOrder.length;
  if (!consistent) throw new StorageError('damaged');
  return { ...project, id, trace: trace && { ...trace, projectId: id } };
}

export function stringifyProject(project: StoredProject): string {
  const thumbnailPath = cachePath(project.frameOrder[0], project.frameRevisions[0]);
  return stored.stringifyStored({ ...project, thumbnailPath });
}
