import {addLayer, insertFeatures, type FeaturePatch} from '../../src/model/changes/buildChanges';
import {createVectorLayer} from '../../src/model/createLayer';
import type {FieldDefinition} from '../../src/model/feature';
import {getVectorLayer, type VectorLayer} from '../../src/model/layer';
import type {Crs} from '../../src/model/projections/crs';
import type {ExportFormat, ExportRequest} from '../../src/model/protocol/export';
import {resolveCrsDeclarations} from '../../src/model/protocol/projections';
import {exportStore} from '../../src/stores/export/exportStore';
import {workspaceStore} from '../../src/stores/workspace/workspaceStore';
import type {HeadlessApp} from '../headless';

/** Takes any text that a file may declare, such as `EPSG:28407` or a `CoordSys` clause. */
export async function resolveCrsText(app: HeadlessApp, text: string): Promise<Crs> {
  const [crs] = await app.context.engine.call(resolveCrsDeclarations, {
    declarations: [{type: 'text', text}],
  });
  if (!crs) {
    throw new Error(`unknown system: text=${text}`);
  }
  return crs;
}

/** Adds a layer to the open workspace as drawing would. */
export async function createLayer(
  app: HeadlessApp,
  {
    name,
    crs,
    fields,
    features,
  }: {name: string; crs: Crs; fields: FieldDefinition[]; features: FeaturePatch[]},
): Promise<VectorLayer> {
  const getState = () => app.context.getState(workspaceStore);
  const layer = createVectorLayer(
    {name, crs, fields, source: {type: 'derived', origin: 'drawing'}, geometryKinds: []},
    getState().layers,
  );
  await getState().applyChanges([...addLayer(layer), ...insertFeatures(layer, features)]);
  return getVectorLayer(getState().layers, layer.id);
}

export function createRequest(
  layer: VectorLayer,
  format: ExportFormat,
  overrides: Partial<ExportRequest> = {},
): ExportRequest {
  const source = {type: 'layer', layerId: layer.id, selectionOnly: false} as const;
  return {source, format, crs: layer.crs, csvDialect: 'comma', ...overrides};
}

/** Shares the export and returns the path of the shared file. */
export async function shareExport(app: HeadlessApp, request: ExportRequest): Promise<string> {
  await app.context.getState(exportStore).exportFile(request, 'share');
  return app.services.share.sharedFiles.slice(-1)[0].absolutePath;
}
