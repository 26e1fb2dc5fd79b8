import type {AnalysisOperation} from '../../model/analysis/operation';
import type {AnalysisInput, AnalysisOutput, AnalysisRun} from './AnalysisRun';
import {bufferFeatures} from './buffer';
import {dissolveFeatures} from './dissolve';
import {overlayFeatures} from './overlay';
import {queryFeatures} from './spatialQuery';

/**
 * Checks the parameters of `operation` and returns its lazy output. The Analysis screen and
 * scripts both call this. Read `run.getReport()` after iterating the features.
 */
export function analyzeFeatures(
  run: AnalysisRun,
  operation: AnalysisOperation,
  input: AnalysisInput,
  other: AnalysisInput | null,
): AnalysisOutput {
  if (operation.type === 'buffer') {
    return bufferFeatures(run, operation, input);
  }
  if (operation.type === 'dissolve') {
    return dissolveFeatures(run, operation, input);
  }
  if (!other) {
    throw new Error(`An operation of type ${operation.type} needs a second input`);
  }
  return operation.type === 'overlay'
    ? overlayFeatures(run, operation, input, other)
    : queryFeatures(run, operation, input, other);
}
