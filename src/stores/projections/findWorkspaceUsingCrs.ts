import {readClosedWorkspace} from '../../storage/workspaceDatabase';
import type {WorkspaceState} from '../../storage/WorkspaceTransaction';
import type {AppContext} from '../context';
import {workspaceListStore} from '../workspace/workspaceListStore';

async function readState(context: AppContext, workspaceId: string): Promise<WorkspaceState | null> {
  const {openContext} = context.getState(workspaceListStore);
  if (openContext?.workspaceId === workspaceId) {
    return openContext.repository.state;
  }
  return readClosedWorkspace(context.services, workspaceId);
}

/** Returns the name of a workspace with a layer whose `Crs.id` starts with `idPrefix`, or null. */
export async function findWorkspaceUsingCrs(
  context: AppContext,
  idPrefix: string,
): Promise<string | null> {
  for (const {id, name} of await context.catalog.listWorkspaces()) {
    const state = await readState(context, id);
    if (state?.layers.some(layer => layer.crs.id.startsWith(idPrefix))) {
      return name;
    }
  }
  return null;
}
