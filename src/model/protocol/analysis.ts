import type {AnalysisOperation} from '../analysis/operation';
import type {Bounds, Geometry} from '../geometry';
import type {MeasureMethod} from '../measure/surface';
import type {LayerContent} from './import';
import {defineMethod} from './method';

export interface LayerReference {
  layerId: string;
  selectedOnly: boolean;
}

export interface AnalysisRequest {
  operation: AnalysisOperation;
  input: LayerReference;
  /** The second layer of an overlay or a spatial query. */
  other: LayerReference | null;
}

/** `repaired` features took part in a valid form; the others were left out. */
export type FeatureIssueKind = 'repaired' | 'noGeometry' | 'outsideProjection';

export interface FeatureIssue {
  kind: FeatureIssueKind;
  layerId: string;
  layerName: string;
  featureIds: number[];
}

export interface AnalysisReport {
  issues: FeatureIssue[];
  /** How distances were measured; empty when the operation measures none. */
  measureMethods: MeasureMethod[];
}

export interface AnalysisResult {
  content: LayerContent;
  report: AnalysisReport;
}

export interface AnalysisPreview {
  /** In the map CRS, like `bounds`. */
  geometries: Geometry[];
  /** Of the sampled input, and of its buffers. */
  bounds: Bounds | null;
  sampleCount: number;
  inputCount: number;
  measureMethods: MeasureMethod[];
}

export const runAnalysis = defineMethod<AnalysisRequest & {directory: string}, AnalysisResult>(
  'runAnalysis',
  'job',
);

/** Runs the request on a bounded sample of neighboring features. */
export const previewAnalysis = defineMethod<AnalysisRequest, AnalysisPreview>(
  'previewAnalysis',
  'job',
);
