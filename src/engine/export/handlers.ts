import {
  EXPORT_FORMATS,
  exportFeatures,
  exportVertices,
  listExportWarnings,
  type ExportSource,
} from '../../model/protocol/export';
import {getSafeBaseName} from '../../model/safeFileName';
import {handle, type EngineContext} from '../runtime/EngineContext';
import {archiveHandlers} from './archiveHandlers';
import {writeVertexCsv} from './csv';
import type {Dataset, FeatureContent} from './ExportJob';
import {openDataset} from './openDataset';
import {planExport} from './planExport';
import {summarizeDataset, type DatasetSummary} from './summarize';

const PROGRESS_INTERVAL_FEATURES = 256;

/** The export sheet asks again about the same features whenever an option changes. */
let lastSummary: {inputs: unknown[]; summary: DatasetSummary} | undefined;

function getSummary(
  dataset: Dataset,
  source: ExportSource,
  {workspace}: EngineContext,
): DatasetSummary {
  // A layer and its selection keep their identity until they change.
  const inputs =
    source.type === 'layer'
      ? [
          workspace.getLayer(source.layerId),
          source.selectionOnly && workspace.getSelection(source.layerId),
        ]
      : [source.content.parts[0].path, false];
  if (!lastSummary?.inputs.every((input, index) => input === inputs[index])) {
    lastSummary = {inputs, summary: summarizeDataset(dataset)};
  }
  return lastSummary.summary;
}

export const exportHandlers = [
  ...archiveHandlers,

  handle(listExportWarnings, async ({source, ...options}, context) => {
    const dataset = await openDataset(source, context);
    return planExport(dataset, getSummary(dataset, source, context), options, context).warnings;
  }),

  handle(exportFeatures, async ({source, path, ...options}, context) => {
    const dataset = await openDataset(source, context);
    const summary = getSummary(dataset, source, context);
    let readCount = 0;
    let totalCount = Infinity;
    function* readFeatures(content?: FeatureContent) {
      for (const feature of dataset.readFeatures(content)) {
        yield feature;
        if (++readCount % PROGRESS_INTERVAL_FEATURES === 0) {
          context.reportProgress(Math.min(1, readCount / totalCount));
        }
      }
    }
    const plan = planExport({...dataset, readFeatures}, summary, options, context);
    totalCount = readCount + plan.passCount * summary.featureCount;
    await context.writeFile(path, plan.write());
    const {extension} = EXPORT_FORMATS[options.format];
    const suffix = extension === 'zip' ? `_${options.format.toLowerCase()}` : '';
    return {fileName: `${dataset.name}${suffix}.${extension}`};
  }),

  handle(exportVertices, async ({layerId, featureId, csvDialect, path}, context) => {
    const database = await context.workspace.getLayerDatabase(layerId);
    const {name, crs} = context.workspace.getVectorLayer(layerId);
    const [feature] = database.readFeatures({fields: [], featureIds: [featureId]});
    await context.writeFile(path, writeVertexCsv(feature?.geometry ?? null, crs, csvDialect));
    return {fileName: `${getSafeBaseName(name)}_${featureId}_vertices.csv`};
  }),
];
