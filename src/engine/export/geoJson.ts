/** https://www.rfc-editor.org/rfc/rfc7946, with the `crs` member of 2008 for other projections. */

import type {AttributeValue, FieldDefinition} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {WGS84} from '../../model/projections/crs';
import {removeMeasures} from '../geometry/removeMeasures';
import {encodeTextChunks} from './chunks';
import type {ExportJob, ExportPlan} from './ExportJob';
import {orientRings} from './orientRings';
import {warnIf} from './warnings';

export function planGeoJson(job: ExportJob): ExportPlan {
  return {
    warnings: [
      ...warnIf(job.summary.hasM, 'mDropped'),
      ...warnIf(job.crs.epsg === null, 'crsNotStored'),
    ],
    passCount: 1,
    write: () => encodeTextChunks(writeGeoJson(job)),
  };
}

function followRightHandRule(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'Polygon':
      return {type: 'Polygon', coordinates: orientRings(geometry.coordinates, 'counterclockwise')};
    case 'MultiPolygon':
      return {
        type: 'MultiPolygon',
        coordinates: geometry.coordinates.map(rings => orientRings(rings, 'counterclockwise')),
      };
    case 'GeometryCollection':
      return {type: 'GeometryCollection', geometries: geometry.geometries.map(followRightHandRule)};
    default:
      return {...geometry, hasM: undefined};
  }
}

/** A large integer keeps its digits, and a whole real number keeps its type. */
function formatValue(value: AttributeValue, {type}: FieldDefinition): string {
  if (value === null || type === 'int') {
    return String(value);
  }
  return type === 'float' && Number.isSafeInteger(value) ? `${value}.0` : JSON.stringify(value);
}

function* writeGeoJson({name, crs, fields, readFeatures}: ExportJob): Generator<string> {
  const hasCrsMember = crs.epsg !== null && crs.epsg !== WGS84.epsg;
  const crsMember = hasCrsMember
    ? `"crs":{"type":"name","properties":{"name":"urn:ogc:def:crs:EPSG::${crs.epsg}"}},`
    : '';
  yield `{"type":"FeatureCollection","name":${JSON.stringify(name)},${crsMember}"features":[`;
  const keys = fields.map(field => JSON.stringify(field.name));
  let separator = '\n';
  for (const {geometry, values} of readFeatures()) {
    const properties = fields.map(
      (field, index) => `${keys[index]}:${formatValue(values[index], field)}`,
    );
    yield `${separator}{"type":"Feature","properties":{${properties.join()}},"geometry":`;
    yield `${JSON.stringify(geometry && followRightHandRule(removeMeasures(geometry)))}}`;
    separator = ',\n';
  }
  yield '\n]}\n';
}
