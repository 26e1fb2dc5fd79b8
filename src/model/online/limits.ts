import {BYTES_PER_MEGABYTE} from '../limits';

export const MAX_REQUESTS_PER_SERVER = 4;
export const MAX_REPLY_BYTES = 40 * BYTES_PER_MEGABYTE;

/** Features that one view of a WFS layer or a PostGIS table loads. */
export const MAX_VIEW_FEATURE_COUNT = 10_000;
/** Rows that are read from a table without a spatial filter. */
export const MAX_TABLE_ROW_COUNT = 50_000;
/** Features that a local copy of an online layer may hold. */
export const MAX_COPY_FEATURE_COUNT = 200_000;

export const MAX_TILE_ZOOM = 24;
