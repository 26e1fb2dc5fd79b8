import {getWorkspaceDirectory, WORKSPACE_DATABASE_NAME} from '../../model/paths';
import {Database} from '../../storage/Database';
import {WORKSPACE_MIGRATIONS} from '../../storage/migrations';
import {readWorkspaceState} from '../../storage/workspaceState';
import type {WorkspaceState} from '../../storage/WorkspaceTransaction';
import type {AppContext} from '../context';
import {workspaceListStore} from '../workspace/workspaceListStore';

async function readState(context: AppContext, workspaceId: string): Promise<WorkspaceState | null> {
  const {openContext} = context.getState(workspaceListStore);
  if (openContext?.workspaceId === workspaceId) {
    return openContext.repository.state;
  }
  const path = `${getWorkspaceDirectory(workspaceId)}/${WORKSPACE_DATABASE_NAME}`;
  if (!(await context.services.files.exists(path))) {
    return null;
  }
  const database = await Database.open(context.services.database, path, WORKSPACE_MIGRATIONS);
  try {
    return await readWorkspaceState(database);
  } finally {
    await database.close();
  }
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
