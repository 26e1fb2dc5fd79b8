/** Converts between the JSON values of the Python module and those of the engine. */
import type {FeaturePatch} from '../../model/changes/buildChanges';
import {AppError, getErrorMessage} from '../../model/errors/AppError';
import type {AttributeValue, Field} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import type {VectorLayer} from '../../model/layer';
import {isSameName} from '../../model/uniqueName';
import {readGeometry} from '../formats/geojson/geoJsonGeometry';
import {convertToFieldValue} from '../sql/fieldValues';
import {Shape} from '../sql/Shape';
import type {Crs} from '../../model/projections/crs';

/** A GeoJSON geometry, with the layer whose CRS it is in where the script took it from a feature. */
export interface ScriptGeometry {
  geometry: unknown;
  layerId: string | null;
}

export function parseGeometry(value: unknown): Geometry | null {
  try {
    const geometry = readGeometry(value);
    return geometry && (value as Geometry).hasM ? {...geometry, hasM: true} : geometry;
  } catch (error) {
    const detail = getErrorMessage(error);
    throw new AppError('scriptInvalidGeometry', `Invalid GeoJSON geometry: ${detail}`, {detail});
  }
}

function findField(layer: VectorLayer, fieldName: string): Field {
  const field = layer.fields.find(({name}) => isSameName(name, fieldName));
  if (!field) {
    throw new AppError('fieldNotFound', `Layer ${layer.name} has no field ${fieldName}`, {
      layerName: layer.name,
      fieldName,
    });
  }
  return field;
}

export function convertScriptValue(value: AttributeValue, field: Field): AttributeValue {
  return convertToFieldValue(typeof value === 'boolean' ? BigInt(value) : value, field);
}

/** @param source The geometry and its CRS; undefined leaves the geometry as it is. */
export function createPatch(
  layer: VectorLayer,
  properties: Record<string, AttributeValue>,
  source: {geometry: unknown; crs: Crs} | undefined,
): FeaturePatch {
  const attributes = Object.entries(properties).map(([name, value]) => {
    const field = findField(layer, name);
    return [field.name, convertScriptValue(value, field)];
  });
  const patch: FeaturePatch = {attributes: Object.fromEntries(attributes)};
  if (source) {
    const geometry = parseGeometry(source.geometry);
    patch.geometry = geometry && new Shape(geometry, source.crs).transform(layer.crs).geometry;
  }
  return patch;
}
