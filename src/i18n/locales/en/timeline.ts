export const timeline = {
  frame: (number: number, hold: number): string =>
    hold > 1 ? `Frame ${number}, held for ${hold}` : `Frame ${number}`,
  position: (number: number, count: number): string => `${number}/${count}`,
  previous: 'Previous frame',
  next: 'Next frame',
  add: 'Add a frame',
  duplicate: 'Duplicate this frame',
  delete: 'Delete this frame',
  undoDelete: 'Undo',
  undoDeleteLabel: 'Bring back the deleted frame',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  hold: 'Hold this frame',
  holdHint: 'At ×2 it shows for twice as long.',
  holdBadge: (hold: number): string => `×${hold}`,
  wiggle: 'Wiggle',
  wiggleHint: 'Press and hold to change every frame',
};
