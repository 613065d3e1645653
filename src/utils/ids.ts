// Hermes has no crypto.getRandomValues, and these ids guard nothing.
import { customAlphabet } from 'nanoid/non-secure';

/** Lower case only, since ids name files and some file systems ignore case. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 12);
