import type {WorkspaceContext} from '../../src/stores/context';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import type {HeadlessApp} from './openHeadlessApp';

/**
 * Removes all layers of the open workspace, or creates one when `context` is undefined. Unlike a
 * new workspace it keeps the engine's workers, whose start takes most of a short test's time.
 */
export async function clearWorkspace(
  app: HeadlessApp,
  context?: WorkspaceContext,
): Promise<WorkspaceContext> {
  if (!context) {
    return app.createWorkspace();
  }
  const {layers, removeLayer} = context.getState(workspaceStore);
  // A thematic layer is removed with its base layer.
  for (const {id} of layers.filter(layer => layer.kind !== 'thematic')) {
    await removeLayer(id);
  }
  return context;
}
