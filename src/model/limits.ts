/** Limits of the specification. Checks, messages and tests all read these constants. */

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_SIZE_BYTES = 500 * BYTES_PER_MEGABYTE;
/** Of an opened layer. Each takes about 100 bytes in each worker that draws or searches it. */
export const MAX_FEATURE_COUNT = 5_000_000;
export const MAX_TILE_CACHE_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_SIGN_FILE_BYTES = BYTES_PER_MEGABYTE;

/** Counts deleted fields too. The undo log passes a row to one SQL function of 1,000 arguments. */
export const MAX_FIELD_COUNT = 990;

export const MAX_BUFFER_DISTANCE_METERS = 1_000_000;
export const MIN_BUFFER_SEGMENTS = 4;
export const MAX_BUFFER_SEGMENTS = 64;
export const DEFAULT_BUFFER_SEGMENTS = 16;

export const MIN_CLASS_COUNT = 2;
export const MAX_CLASS_COUNT = 12;

export const MIN_PYRAMID_LEVEL_PIXELS = 256;

export const SQL_TIMEOUT_MS = 30_000;
export const NETWORK_TIMEOUT_MS = 30_000;
export const SCRIPT_TIMEOUT_MS = 60_000;
