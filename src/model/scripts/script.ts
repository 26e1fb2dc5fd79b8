import {BYTES_PER_MEGABYTE} from '../limits';

export const SCRIPT_FILE_EXTENSION = '.py';
export const MAX_SCRIPT_FILE_BYTES = BYTES_PER_MEGABYTE;
export const MAX_PYTHON_MEMORY_BYTES = 512 * BYTES_PER_MEGABYTE;
/** Of all the edits of one run as JSON, which the Python worker holds until the run ends. */
export const MAX_SCRIPT_EDIT_BYTES = 256 * BYTES_PER_MEGABYTE;

export interface Script {
  id: string;
  name: string;
  code: string;
  /** Milliseconds since the epoch. */
  updatedAt: number;
  lastRunStatus: 'ok' | 'error' | null;
}
