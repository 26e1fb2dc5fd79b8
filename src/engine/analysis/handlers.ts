import {type LayerReference, previewAnalysis, runAnalysis} from '../../model/protocol/analysis';
import {writeLayerSnapshot} from '../import/writeLayerSnapshot';
import {handle, type Handler} from '../runtime/EngineContext';
import {AnalysisRun} from './AnalysisRun';
import {analyze} from './analyze';
import {findInputIds, getMapCrs, openInput} from './openInput';
import {createPreview} from './preview';

/** Of the progress, the share of computing the features; the rest is storing them. */
const COMPUTE_SHARE = 0.85;

export const analysisHandlers: Handler[] = [
  handle(runAnalysis, async ({operation, input, other, directory}, context) => {
    const open = async (reference: LayerReference) =>
      openInput(context, reference.layerId, await findInputIds(context, reference));
    const run = new AnalysisRun(getMapCrs(context, input.layerId), fraction =>
      context.reportProgress(fraction * COMPUTE_SHARE),
    );
    const output = analyze(run, operation, await open(input), other && (await open(other)));
    const content = await writeLayerSnapshot(context, directory, output);
    return {content, report: run.getReport()};
  }),

  handle(previewAnalysis, (request, context) => createPreview(context, request)),
];
