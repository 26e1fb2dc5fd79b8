import type {Field, Selection} from '../feature';
import {isVectorLayer, type Layer, type VectorLayer} from '../layer';
import {DEFAULT_BUFFER_SEGMENTS} from '../limits';
import type {AnalysisRequest, LayerReference} from '../protocol/analysis';
import {
  type AnalysisOperation,
  isValidDistance,
  keepsOtherFields,
  needsOtherLayer,
  type OverlayMethod,
  type SpatialRelation,
} from './operation';

const METERS_PER_DISTANCE_UNIT = {m: 1, km: 1000};
export type DistanceUnit = keyof typeof METERS_PER_DISTANCE_UNIT;

export interface LayerChoice {
  /** Null, or the id of a removed layer, stands for the default. */
  layerId: string | null;
  selectedOnly: boolean;
  /** Numeric fields to split by area, or to add up in a dissolve. */
  numericFields: string[];
}

/** What the user has entered on the Analysis screen, for all operations. */
export interface AnalysisForm {
  type: AnalysisOperation['type'];
  input: LayerChoice;
  other: LayerChoice;
  distance: number | null;
  unit: DistanceUnit;
  segments: number;
  dissolvesBuffers: boolean;
  method: OverlayMethod;
  relation: SpatialRelation;
  dissolveField: string | null;
  /** Blank gives the suggested name. */
  outputName: string;
}

export function createLayerChoice(layerId: string | null): LayerChoice {
  return {layerId, selectedOnly: false, numericFields: []};
}

export const INITIAL_ANALYSIS_FORM: AnalysisForm = {
  type: 'buffer',
  input: createLayerChoice(null),
  other: createLayerChoice(null),
  distance: 100,
  unit: 'm',
  segments: DEFAULT_BUFFER_SEGMENTS,
  dissolvesBuffers: false,
  method: 'intersect',
  relation: 'intersects',
  dissolveField: null,
  outputName: '',
};

/** A form applied to the layers as they are now. */
export interface ResolvedForm {
  inputLayer: VectorLayer;
  otherLayer: VectorLayer;
  hasInvalidDistance: boolean;
  /** True when a layer would be compared with itself as a whole. */
  lacksOtherLayer: boolean;
  /** Null while the form cannot run. */
  request: AnalysisRequest | null;
}

export function listNumericFields(layer: VectorLayer): Field[] {
  return layer.fields.filter(field => field.type === 'int' || field.type === 'float');
}

export function needsDistance({type, relation}: AnalysisForm): boolean {
  return type === 'buffer' || (type === 'query' && relation === 'withinDistance');
}

/** Returns null when the workspace has no vector layer. */
export function resolveForm(
  form: AnalysisForm,
  layers: Layer[],
  selection: Selection,
): ResolvedForm | null {
  const candidates = layers.filter(isVectorLayer);
  if (candidates.length === 0) {
    return null;
  }
  const findLayer = ({layerId}: LayerChoice) => candidates.find(layer => layer.id === layerId);
  const inputLayer = findLayer(form.input) ?? candidates[0];
  const others = candidates.filter(layer => layer !== inputLayer);
  const otherLayer =
    findLayer(form.other) ??
    others.find(layer => layer.geometryKinds.includes('polygon')) ??
    others[0] ??
    inputLayer;

  const createReference = (layer: VectorLayer, choice: LayerChoice): LayerReference => ({
    layerId: layer.id,
    selectedOnly: choice.selectedOnly && layer.id in selection,
  });
  const input = createReference(inputLayer, form.input);
  const other = needsOtherLayer(form.type) ? createReference(otherLayer, form.other) : null;
  const distanceMeters = (form.distance ?? 0) * METERS_PER_DISTANCE_UNIT[form.unit];
  const hasInvalidDistance = needsDistance(form) && !isValidDistance(distanceMeters);
  const lacksOtherLayer =
    other?.layerId === input.layerId && other.selectedOnly === input.selectedOnly;
  const isReady = inputLayer.state === 'ready' && (!other || otherLayer.state === 'ready');
  const operation = createOperation(form, inputLayer, otherLayer, distanceMeters);
  const request =
    isReady && !hasInvalidDistance && !lacksOtherLayer ? {operation, input, other} : null;
  return {inputLayer, otherLayer, hasInvalidDistance, lacksOtherLayer, request};
}

function createOperation(
  form: AnalysisForm,
  inputLayer: VectorLayer,
  otherLayer: VectorLayer,
  distanceMeters: number,
): AnalysisOperation {
  const listChosenFields = (layer: VectorLayer, choice: LayerChoice) =>
    listNumericFields(layer)
      .map(field => field.name)
      .filter(name => choice.numericFields.includes(name));
  const {type, method} = form;
  switch (type) {
    case 'buffer':
      return {type, distanceMeters, segments: form.segments, dissolve: form.dissolvesBuffers};
    case 'overlay':
      return {
        type,
        method,
        proportionalFields: listChosenFields(inputLayer, form.input),
        otherProportionalFields: keepsOtherFields(method)
          ? listChosenFields(otherLayer, form.other)
          : [],
      };
    case 'dissolve':
      return {
        type,
        field: inputLayer.fields.find(field => field.name === form.dissolveField)?.name ?? null,
        sumFields: listChosenFields(inputLayer, form.input),
      };
    case 'query':
      return {type, relation: form.relation, distanceMeters};
  }
}
