export type StorageProblem = 'damaged' | 'newerFormat' | 'openElsewhere' | 'unsavedWork';

/** A refusal that the user can be told the reason for. */
export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(problem);
  }
}
