import { common } from './locales/en/common';

/** Every visible string, in a file for each feature. */
export const strings = {
  common,
};
