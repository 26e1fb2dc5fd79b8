import {serializeError} from '../../model/errors/AppError';
import {mergeBounds} from '../../model/geometry';
import {getGeometryBounds} from '../../model/geometryParts';
import type {SourcePreview} from '../../model/protocol/formats';
import type {FileSource} from '../../model/source';
import {countVertices} from '../geometry/parts';
import {openFileSet, openVectorSource} from '../import/openSource';
import type {EngineContext} from '../runtime/EngineContext';
import {toFileError} from './common/errors';
import {csvDriver, inspectCsv} from './csv/csvDriver';
import {isGeographicName, isWkt} from './csv/geometryColumns';

const MAX_SAMPLE_FEATURE_COUNT = 1000;
const MAX_SAMPLE_VERTEX_COUNT = 20_000;
const MAX_EXAMPLE_LENGTH = 60;

type ColumnPreview = Pick<SourcePreview, 'columns' | 'geometryColumns' | 'hasGeographicNames'>;
type GeometryPreview = Pick<SourcePreview, 'geometries' | 'bounds' | 'featureCount'>;

export async function createSourcePreview(
  context: EngineContext,
  source: FileSource,
): Promise<SourcePreview> {
  const preview: SourcePreview = {
    columns: [],
    geometryColumns: null,
    hasGeographicNames: false,
    geometries: [],
    bounds: null,
    featureCount: 0,
    error: null,
  };
  try {
    if (source.format === csvDriver.format) {
      Object.assign(preview, describeColumns(context, source));
      if (!preview.geometryColumns) {
        return preview;
      }
    }
    return {...preview, ...(await sampleGeometries(context, source))};
  } catch (error) {
    return {...preview, error: serializeError(toFileError(error, source.entry))};
  }
}

function describeColumns(context: EngineContext, source: FileSource): ColumnPreview {
  const files = openFileSet(context, source.files);
  const {layout, geometryColumns} = inspectCsv(source.entry, files, source.options);
  const columns = layout.columnNames.map((name, index) => {
    const example = layout.sampleRows.find(cells => cells[index])?.[index] ?? '';
    return {name, example: example.slice(0, MAX_EXAMPLE_LENGTH), holdsWkt: isWkt(example)};
  });
  const hasGeographicNames =
    geometryColumns !== null && Object.values(geometryColumns).every(isGeographicName);
  return {columns, geometryColumns, hasGeographicNames};
}

async function sampleGeometries(
  context: EngineContext,
  source: FileSource,
): Promise<GeometryPreview> {
  const reader = await openVectorSource(context, source);
  const stride = Math.ceil(reader.estimatedCount / MAX_SAMPLE_FEATURE_COUNT) || 1;
  const preview: GeometryPreview = {geometries: [], bounds: null, featureCount: 0};
  let vertexCount = 0;
  for (const {geometry} of reader.readFeatures({withAttributes: false})) {
    if (geometry) {
      preview.bounds = mergeBounds(preview.bounds, getGeometryBounds(geometry));
      const ownCount = preview.featureCount % stride === 0 ? countVertices(geometry) : Infinity;
      if (vertexCount + ownCount <= MAX_SAMPLE_VERTEX_COUNT) {
        vertexCount += ownCount;
        preview.geometries.push(geometry);
      }
    }
    preview.featureCount++;
  }
  return preview;
}
