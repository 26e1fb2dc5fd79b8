import {PROJECTIONS_ASSET_NAME} from '../../model/projections/projectionsFile';
import type {ScriptRequest} from '../../model/scripts/protocol';

export const PYODIDE_ASSET_NAMES = ['pyodide.asm.wasm', 'python_stdlib.zip', 'pyodide-lock.json'];
export const SANDBOX_ASSET_NAMES = [
  ...PYODIDE_ASSET_NAMES,
  'mensula.zip',
  'sqlite3.wasm',
  PROJECTIONS_ASSET_NAME,
];

/** The sandbox can load nothing, so the page passes it every file as a Blob. */
export type SandboxMessage =
  | {type: 'start'; assets: Map<string, Blob>}
  | {type: 'run'; request: ScriptRequest; snapshots: Map<string, Blob>};
