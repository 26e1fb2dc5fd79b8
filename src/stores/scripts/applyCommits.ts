import {AppError} from '../../model/errors/AppError';
import {getVectorLayer, type Layer} from '../../model/layer';
import type {Crs} from '../../model/projections/crs';
import {resolveCrsDeclarations} from '../../model/protocol/projections';
import {
  assertScriptData,
  buildScriptChanges,
  checkFeatureIds,
} from '../../model/scripts/buildScriptChanges';
import type {ScriptCommit, ScriptEdit, ViewChange} from '../../model/scripts/protocol';
import {getScaleForDenominator, getScaleLimits} from '../../model/viewport';
import type {WorkspaceContext} from '../context';
import {mapViewStore} from '../map/mapViewStore';
import type {ReceivedEdits} from '../workspace/ReceivedEdits';
import {selectionStore} from '../workspace/selectionStore';
import {workspaceStore} from '../workspace/workspaceStore';

/** Returns every system that a new layer of the script can have. */
async function listSystems(
  context: WorkspaceContext,
  edits: ScriptEdit[],
  layers: Layer[],
): Promise<Crs[]> {
  const {mapProjection} = context.getState(workspaceStore);
  const known = [...layers.map(layer => layer.crs), ...(mapProjection ? [mapProjection.crs] : [])];
  const declarations = edits.flatMap(edit =>
    edit.type === 'createLayer' && !known.some(crs => crs.id === edit.crs.id)
      ? [{type: 'epsg' as const, code: Number(edit.crs.epsg)}]
      : [],
  );
  const resolved =
    declarations.length > 0
      ? await context.engine.call(resolveCrsDeclarations, {declarations})
      : [];
  return [...known, ...resolved.filter(crs => crs !== null)];
}

/** The edits name ids and columns of the layers as the script saw them. */
function assertLayersUnchanged(edits: ScriptEdit[], initialLayers: Layer[], layers: Layer[]): void {
  for (const initial of initialLayers) {
    if (initial.kind === 'vector' && edits.some(edit => edit.layerId === initial.id)) {
      const {name, revision, fields, crs} = getVectorLayer(layers, initial.id);
      if (revision !== initial.revision || fields !== initial.fields || crs.id !== initial.crs.id) {
        throw new AppError('layerChanged', `Layer ${name} changed while the script ran`, {
          layerName: name,
        });
      }
    }
  }
}

async function applyViewChange(context: WorkspaceContext, change: ViewChange): Promise<void> {
  const map = context.getState(mapViewStore);
  const {mapProjection} = context.getState(workspaceStore);
  await map.restored;
  if (change.type === 'zoom') {
    const {layerId, featureIds} = change;
    await (featureIds === null
      ? map.zoomToLayer(layerId)
      : map.zoomToFeatures(layerId, checkFeatureIds(featureIds, 'zoom target')));
  } else if (mapProjection) {
    const {x, y, scale: denominator} = change.view;
    assertScriptData([x, y, denominator].every(Number.isFinite), 'view');
    const {min, max} = getScaleLimits(mapProjection);
    const scale = Math.min(max, Math.max(min, getScaleForDenominator(denominator, mapProjection)));
    map.setView({centerX: x, centerY: y, scale});
  }
}

/** Saves the edits of all `commits` as one undo step, then sets the selection and the view. */
export async function applyCommits(
  context: WorkspaceContext,
  commits: ScriptCommit[],
  receivedEdits: ReceivedEdits<ScriptEdit>,
  initialLayers: Layer[],
): Promise<void> {
  const {committed: edits, stagedTables} = receivedEdits;
  const selection = Object.fromEntries(
    commits
      .flatMap(commit => Object.entries(commit.selection))
      .map(([layerId, ids]) => [layerId, checkFeatureIds(ids, 'selection')]),
  );
  if (edits.length > 0) {
    await receivedEdits.waitUntilStaged();
    const systems = await listSystems(context, edits, initialLayers);
    await context.getState(workspaceStore).applyChanges(layers => {
      assertLayersUnchanged(edits, initialLayers, layers);
      return buildScriptChanges(edits, layers, systems, stagedTables);
    });
  }
  if (Object.keys(selection).length > 0) {
    const {selection: current, setSelection} = context.getState(selectionStore);
    setSelection({...current, ...selection});
  }
  const viewChange = commits.flatMap(commit => commit.viewChange ?? []).pop();
  if (viewChange) {
    await applyViewChange(context, viewChange);
  }
}
