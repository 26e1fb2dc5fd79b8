import {type LayerReference, previewAnalysis, runAnalysis} from '../../model/protocol/analysis';
import type {SourceFeature} from '../formats/driver';
import {writeLayerSnapshot} from '../import/writeLayerSnapshot';
import {type EngineContext, handle, type Handler} from '../runtime/EngineContext';
import {type AnalysisOutput, AnalysisRun} from './AnalysisRun';
import {analyzeFeatures} from './analyze';
import {findInputIds, getMapCrs, openInput} from './openInput';
import {createPreview} from './preview';

/** Of the progress, the share of computing the features; `writeLayerSnapshot` reports the rest. */
const COMPUTE_SHARE = 0.5;

/** Stores `output`, whose feature count is known only when it has been computed. */
function storeOutput(
  context: EngineContext,
  directory: string,
  {fields, features}: AnalysisOutput,
) {
  let featureCount = 0;
  let isComputed = false;
  function* countFeatures(): Generator<SourceFeature> {
    for (const feature of features) {
      featureCount++;
      yield feature;
    }
    isComputed = true;
  }
  // Against an estimate of 1, the reported fraction is the number of stored features.
  const reportProgress = (storedCount: number) => {
    if (isComputed && featureCount > 0) {
      context.reportProgress(storedCount / featureCount);
    }
  };
  return writeLayerSnapshot({...context, reportProgress}, directory, {
    fields,
    features: countFeatures(),
    estimatedCount: 1,
  });
}

export const analysisHandlers: Handler[] = [
  handle(runAnalysis, async ({operation, input, other, directory}, context) => {
    const open = async (reference: LayerReference) =>
      openInput(context, reference.layerId, await findInputIds(context, reference));
    const run = new AnalysisRun(getMapCrs(context, input.layerId), fraction =>
      context.reportProgress(fraction * COMPUTE_SHARE),
    );
    const output = analyzeFeatures(run, operation, await open(input), other && (await open(other)));
    const content = await storeOutput(context, directory, output);
    return {content, report: run.getReport()};
  }),

  handle(previewAnalysis, (request, context) => createPreview(context, request)),
];
