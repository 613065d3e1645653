/** Kept out of `strings`, so that a release build drops it together with the test store. */
export const testStoreStrings = {
  label: 'Test store: nothing is charged',
  price: '$0.00',
  refusal: 'The test store declined the payment',
  answers: {
    purchased: 'Pay',
    cancelled: 'Cancel',
    pending: 'Wait',
    failed: 'Fail',
    offline: 'Offline',
  },
};
