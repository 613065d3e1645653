// A phone writes a save to its end before the app is suspended, so it has nothing to rescue.
// The web twin explains the rest.
import type { SavePlan } from './ProjectRecord';

export type Rescued = Pick<SavePlan, 'project' | 'files'>;

export interface Rescue {
  /** Until it is stopped, keeps what `unsaved` gives when the app is about to be unloaded. */
  watch(unsaved: () => Rescued | null): () => void;
  projectIds(): string[];
  read(projectId: string): Rescued | null;
  forget(projectId: string): void;
}

export const rescue: Rescue = {
  watch: () => () => {},
  projectIds: () => [],
  read: () => null,
  forget: () => {},
};
