import {createId} from './createId';
import {createDefaultStyle} from './defaultStyle';
import type {FieldDefinition} from './feature';
import {createTableShape} from './featureTable';
import type {Bounds, GeometryKind} from './geometry';
import type {Layer, LayerBase, VectorLayer} from './layer';
import type {Crs} from './projections/crs';
import {getUniqueName} from './uniqueName';

interface LayerBaseOptions {
  id?: string;
  name: string;
  crs: Crs;
  bounds?: Bounds | null;
}

/** Returns the common properties of a new layer, with a name that none of `layers` has. */
export function createLayerBase(options: LayerBaseOptions, layers: Layer[]): LayerBase {
  const {id = createId(), name, crs, bounds = null} = options;
  const takenNames = layers.map(layer => layer.name);
  return {
    id,
    name: getUniqueName(name, takenNames),
    crs,
    bounds,
    visible: true,
    opacity: 1,
    scaleRange: {min: null, max: null},
    state: 'ready',
    error: null,
  };
}

interface VectorLayerOptions extends LayerBaseOptions {
  source: VectorLayer['source'];
  fields: FieldDefinition[];
  geometryKinds: GeometryKind[];
}

/** Returns a layer without features, styled to differ from `layers`. */
export function createVectorLayer(options: VectorLayerOptions, layers: Layer[]): VectorLayer {
  return {
    ...createLayerBase(options, layers),
    ...createTableShape(options.fields),
    kind: 'vector',
    source: options.source,
    geometryKinds: options.geometryKinds,
    featureCount: 0,
    lastFeatureId: 0,
    revision: 0,
    snapshot: null,
    defaultStyle: createDefaultStyle(layers.length),
    styles: {},
    labelRule: null,
    filter: null,
  };
}
