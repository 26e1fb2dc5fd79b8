/** Messages between the app and the Python page. Each travels as one JSON string. */
import type {FeatureChange} from '../changes/change';
import {serializeError, type SerializedError} from '../errors/AppError';
import type {FieldDefinition, Selection} from '../feature';
import type {FeatureIds} from '../featureIds';
import type {WorkspaceUpdate} from '../protocol/messages';

export const PYTHON_PAGE_NAME = 'python.html';

/** The centre in the map CRS, and N of the scale 1:N. */
export interface ScriptView {
  x: number;
  y: number;
  scale: number;
}

export interface ScriptRequest {
  code: string;
  /** The whole workspace. */
  workspace: WorkspaceUpdate;
  view: ScriptView | null;
  timeoutMs: number;
}

export type ScriptEdit =
  | FeatureChange
  | {type: 'addField'; layerId: string; field: FieldDefinition}
  | {
      type: 'createLayer';
      layerId: string;
      name: string;
      /** The CRS of a layer or of the map, or else one with this EPSG code. */
      crs: {id: string; epsg: number | null};
      fields: FieldDefinition[];
    };

export type ViewChange =
  | {type: 'view'; view: ScriptView}
  /** Null `featureIds` stand for the whole layer. */
  | {type: 'zoom'; layerId: string; featureIds: FeatureIds | null};

/** What a script did since its previous `commit()`, besides its edits. */
export interface ScriptCommit {
  /** Only the layers whose selection was set. */
  selection: Selection;
  viewChange: ViewChange | null;
}

export interface ScriptError {
  /** In the user's script, counted from 1. */
  line: number | null;
  /** As Python prints it, such as `NameError: name 'x' is not defined`. */
  message: string;
  /** Set where the app has its own words for the error. */
  cause: SerializedError | null;
}

/** Describes a failure that happened outside the script's code. */
export function toScriptError(error: unknown): ScriptError {
  const cause = serializeError(error);
  return {line: null, message: cause.message, cause};
}

export interface OutputChunk {
  stream: 'stdout' | 'stderr';
  text: string;
}

/** A script can forge any of these, so the app checks what it receives. */
export type PythonEvent =
  | {type: 'started'}
  /** With `hasGap`, output before these chunks was dropped. */
  | {type: 'output'; chunks: OutputChunk[]; hasGap: boolean}
  /** It counts once a `commit` follows. Each edit is a message, so that none is large. */
  | {type: 'edit'; edit: ScriptEdit}
  | {type: 'commit'; commit: ScriptCommit}
  | {
      type: 'finished';
      error: ScriptError | null;
      hasUncommittedChanges: boolean;
      needsRestart: boolean;
    }
  | {type: 'crashed'; detail: string};
