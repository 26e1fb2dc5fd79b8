import type {WorkspaceContext} from '../context';
import type {QueryTarget} from './queryTarget';

/** Returns a target for each saved database connection. */
export async function listConnectionTargets(_context: WorkspaceContext): Promise<QueryTarget[]> {
  return [];
}
