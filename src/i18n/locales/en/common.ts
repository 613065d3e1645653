export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  delete: 'Delete',
  dismiss: 'Dismiss',
  retry: 'Retry',
  locked: (label: string): string => `${label}, needs Pro`,
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved animations are still on this device.',
};
