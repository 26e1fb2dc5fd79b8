import type {SerializedError} from '../errors/AppError';
import type {Crs, CrsDeclaration} from '../projections/crs';
import type {ProjectionEntry} from '../projections/projectionsFile';
import type {StoredFile} from '../source';
import {defineMethod} from './method';

export interface ProjectionCategory {
  name: string;
  nameRu: string;
  count: number;
}

export interface ProjectionQuery {
  text: string;
  /** `ProjectionCategory.name`, or null for all. */
  category: string | null;
}

/** One system in each syntax. MapInfo cannot express every system. */
export interface CrsTexts {
  proj: string | null;
  mapInfo: string | null;
  wkt: string;
}

export interface SkippedLine {
  /** Starts at 1. */
  line: number;
  name: string | null;
  error: SerializedError;
}

export interface ProjectionImport {
  entries: ProjectionEntry[];
  skippedLines: SkippedLine[];
}

/** Resolves each declaration; null stands for an unknown system. */
export const resolveCrsDeclarations = defineMethod<
  {declarations: CrsDeclaration[]},
  (Crs | null)[]
>('resolveCrsDeclarations', 'table');

export const listProjectionCategories = defineMethod<Record<string, never>, ProjectionCategory[]>(
  'listProjectionCategories',
  'table',
);

/** Searches the bundled projections file. */
export const searchProjections = defineMethod<
  ProjectionQuery & {limit: number},
  {entries: ProjectionEntry[]; totalCount: number}
>('searchProjections', 'table');

/** Rejects a definition that cannot be parsed with an error that has the line and the token. */
export const resolveProjectionEntry = defineMethod<{entry: ProjectionEntry}, Crs>(
  'resolveProjectionEntry',
  'table',
);

export const findProjectionEntry = defineMethod<
  {crs: Crs; entries: ProjectionEntry[]},
  ProjectionEntry | null
>('findProjectionEntry', 'table');

export const formatCrsTexts = defineMethod<{crs: Crs}, CrsTexts>('formatCrsTexts', 'table');

export const isBundledProjectionName = defineMethod<{name: string}, boolean>(
  'isBundledProjectionName',
  'table',
);

/** Reads a `MAPINFOW.PRJ`, skipping bad lines and names that are bundled or in `userNames`. */
export const readProjectionsFile = defineMethod<
  {file: StoredFile; userNames: string[]},
  ProjectionImport
>('readProjectionsFile', 'job');
