import {customAlphabet} from 'nanoid/non-secure';

const ID_LENGTH = 16;

/** Returns a random id that is safe in file names and unquoted SQL identifiers. */
export const createId: () => string = customAlphabet(
  '0123456789abcdefghijklmnopqrstuvwxyz',
  ID_LENGTH,
);
