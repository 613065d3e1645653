export const PROJECTS_FOLDER = 'projects';

// The rest are relative to a project's folder. docs/storage.md explains the three project files.
export const PROJECT_FILE = 'project.json';
export const TEMPORARY_PROJECT_FILE = 'project.json.tmp';
export const UNLISTED_PROJECT_FILE = 'project.json.unlisted';

export const FRAMES_FOLDER = 'frames';
export const MASKS_FOLDER = 'masks';
export const CACHE_FOLDER = 'cache';

export function framePath(frameId: string, revision: string): string {
  return `${FRAMES_FOLDER}/${frameId}.${revision}.json`;
}

export function cachePath(frameId: string, revision: string): string {
  return `${CACHE_FOLDER}/${frameId}.${revision}.png`;
}

/**
 * Where a frame keeps a mask. Frames share masks in memory, but on disk each has its own copy, so
 * that one can be removed without reading every other frame to see who else needs it.
 */
export function storedMaskPath(frameId: string, maskPath: string): string {
  const maskId = maskPath.split(/[/.]/).slice(-2)[0];
  return `${MASKS_FOLDER}/${frameId}.${maskId}.png`;
}

export function maskOwner(path: string): string {
  return path.split(/[/.]/)[1];
}
