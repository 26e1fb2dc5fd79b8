import {serializeError} from '../../src/model/errors/AppError';
import {damageFiles, type Files} from './damageFiles';

export interface MutationSubject {
  files: Files;
  /** False when nothing in the format tells a cut from the end, as between two rows of a CSV. */
  hasEndMark: boolean;
  /** Returns the number of items that the files hold. */
  read(files: Files): Promise<number>;
}

async function checkMutation(
  {files, hasEndMark, read}: MutationSubject,
  expectedCount: number,
  seed: number,
): Promise<string | null> {
  const {files: damagedFiles, isTruncation, description} = damageFiles(files, seed);
  try {
    const itemCount = await read(damagedFiles);
    return hasEndMark && isTruncation && itemCount < expectedCount
      ? `${description}: ${itemCount} of ${expectedCount} items, and no error`
      : null;
  } catch (error) {
    const {code, message, parameters} = serializeError(error);
    return parameters.fileName || parameters.host
      ? null
      : `${description}: ${code} names no file or server: ${message}`;
  }
}

/** Reads a damaged copy for each seed, and returns what is wrong with the outcomes. */
export async function checkMutations(subject: MutationSubject, seeds: number[]): Promise<string[]> {
  const expectedCount = await subject.read(subject.files);
  const problems: (string | null)[] = [];
  for (const seed of seeds) {
    problems.push(await checkMutation(subject, expectedCount, seed));
  }
  return problems.filter(problem => problem !== null);
}
