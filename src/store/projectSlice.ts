import { createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { artOf, timingOf } from '../animation/frames';
import { UNDO_STEPS } from '../config/limits';
import type { FrameArt, FrameDrawing, FrameProblem, FrameTiming } from '../types/frame';
import type { Project } from '../types/project';

export interface FrameHistory {
  past: FrameArt[];
  future: FrameArt[];
}

export interface ProjectState {
  project: Project | null;
  currentFrameId: string | null;
  /** The frames that are in memory. The rest load on demand. */
  drawings: Record<string, FrameDrawing>;
  history: Record<string, FrameHistory>;
  /** By frame id, as frames are read. A damaged one shows blank and takes no edits. */
  problems: Record<string, FrameProblem>;
  /** The last save failed, so some work is only in memory. */
  saveFailed: boolean;
  /** The last frame that was asked for was not added, for lack of room. */
  storageFull: boolean;
}

export type ProjectOptions = Omit<Project, 'id' | 'frameOrder' | 'frameTiming'>;

const CLOSED: ProjectState = {
  project: null,
  currentFrameId: null,
  drawings: {},
  history: {},
  problems: {},
  saveFailed: false,
  storageFull: false,
};
const NO_HISTORY: FrameHistory = { past: [], future: [] };

// Immer skips what is frozen; otherwise each edit would walk every point of the frame.
const sealed = <Value>(value: Value): Value => Object.freeze(value);

/** Puts other art in a frame, with the history that `step` makes of the art it replaces. */
function stepFrame(
  state: ProjectState,
  frameId: string,
  step: (art: FrameArt, history: FrameHistory) => [FrameArt | undefined, FrameHistory],
): void {
  const { drawings, history, problems } = original(state) ?? state;
  const drawing = drawings[frameId];
  if (!drawing || problems[frameId] === 'damaged') return;
  const [art, nextHistory] = step(artOf(drawing), history[frameId] ?? NO_HISTORY);
  if (!art) return;
  state.drawings[frameId] = sealed({ ...drawing, ...artOf(art), rasterCachePath: null });
  state.history[frameId] = sealed(nextHistory);
}

const plainProject = (state: ProjectState): Project | null => (original(state) ?? state).project;

// These two edit a plain copy, since through Immer's draft each of 1,000 frames is a proxy call.
function editOrder(state: ProjectState, edit: (frames: string[]) => void): void {
  const frames = [...(plainProject(state)?.frameOrder ?? [])];
  edit(frames);
  if (state.project) state.project.frameOrder = sealed(frames);
}

function editTiming(state: ProjectState, edit: (timings: Project['frameTiming']) => void): void {
  const timings = { ...plainProject(state)?.frameTiming };
  edit(timings);
  if (state.project) state.project.frameTiming = sealed(timings);
}

const slice = createSlice({
  name: 'project',
  initialState: CLOSED,
  reducers: {
    projectOpened: (_, { payload }: PayloadAction<Project>) => ({
      ...CLOSED,
      project: sealed({
        ...payload,
        frameOrder: sealed(payload.frameOrder),
        frameTiming: sealed(payload.frameTiming),
      }),
      currentFrameId: payload.frameOrder[0],
    }),
    projectClosed: () => CLOSED,
    projectChanged(state, { payload }: PayloadAction<Partial<ProjectOptions>>) {
      if (state.project) Object.assign(state.project, payload);
    },
    drawingLoaded(state, { payload }: PayloadAction<FrameDrawing>) {
      state.drawings[payload.id] ??= sealed(payload);
    },
    drawingsDropped(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) delete state.drawings[id];
    },
    frameProblemFound(
      state,
      { payload }: PayloadAction<{ frameId: string; problem: FrameProblem }>,
    ) {
      state.problems[payload.frameId] = payload.problem;
    },
    /** The user has agreed to go on without what was lost: a damaged frame starts again blank. */
    frameProblemAccepted(state, { payload }: PayloadAction<FrameDrawing>) {
      state.drawings[payload.id] = sealed(payload);
      delete state.problems[payload.id];
    },
    saveFailedChanged(state, { payload }: PayloadAction<boolean>) {
      state.saveFailed = payload;
    },
    storageFullChanged(state, { payload }: PayloadAction<boolean>) {
      state.storageFull = payload;
    },
    frameSelected(state, { payload }: PayloadAction<string>) {
      state.currentFrameId = payload;
    },
    /** One undo step. */
    artEdited(state, { payload }: PayloadAction<{ frameId: string; art: FrameArt }>) {
      stepFrame(state, payload.frameId, (art, { past }) => [
        payload.art,
        { past: [...past, art].slice(-UNDO_STEPS), future: [] },
      ]);
    },
    undone(state) {
      stepFrame(state, state.currentFrameId ?? '', (art, { past, future }) => [
        past[past.length - 1],
        { past: past.slice(0, -1), future: [art, ...future] },
      ]);
    },
    redone(state) {
      stepFrame(state, state.currentFrameId ?? '', (art, { past, future }) => [
        future[0],
        { past: [...past, art], future: future.slice(1) },
      ]);
    },
    frameInserted(
      state,
      { payload }: PayloadAction<{ drawing: FrameDrawing; index: number; timing?: FrameTiming }>,
    ) {
      const { drawing, index, timing } = payload;
      if (plainProject(state)?.frameOrder.includes(drawing.id) ?? true) return;
      editOrder(state, (frames) => frames.splice(index, 0, drawing.id));
      if (timing) editTiming(state, (timings) => (timings[drawing.id] = timing));
      state.drawings[drawing.id] = sealed(drawing);
      state.currentFrameId = drawing.id;
    },
    frameRemoved(state, { payload: frameId }: PayloadAction<string>) {
      const order = plainProject(state)?.frameOrder ?? [];
      const index = order.indexOf(frameId);
      if (index < 0 || order.length === 1) return;
      editOrder(state, (frames) => frames.splice(index, 1));
      editTiming(state, (timings) => delete timings[frameId]);
      if (state.currentFrameId === frameId) state.currentFrameId = order[index - 1] ?? order[1];
    },
    frameMoved(state, { payload: { from, to } }: PayloadAction<{ from: number; to: number }>) {
      editOrder(state, (frames) => frames.splice(to, 0, ...frames.splice(from, 1)));
    },
    timingChanged(
      state,
      { payload }: PayloadAction<{ frameIds: string[]; timing: Partial<FrameTiming> }>,
    ) {
      editTiming(state, (frameTiming) => {
        for (const id of payload.frameIds) {
          frameTiming[id] = { ...timingOf({ frameTiming }, id), ...payload.timing };
        }
      });
    },
  },
});

export const projectReducer = slice.reducer;
export const {
  projectOpened,
  projectClosed,
  projectChanged,
  drawingLoaded,
  drawingsDropped,
  frameProblemFound,
  frameProblemAccepted,
  saveFailedChanged,
  storageFullChanged,
  frameSelected,
  artEdited,
  undone,
  redone,
  frameInserted,
  frameRemoved,
  frameMoved,
  timingChanged,
} = slice.actions;
