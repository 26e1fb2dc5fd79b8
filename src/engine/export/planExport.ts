import {AppError} from '../../model/errors/AppError';
import type {FieldDefinition} from '../../model/feature';
import {getGeometryBounds} from '../../model/geometryParts';
import {WGS84, type Crs} from '../../model/projections/crs';
import {canShareMap} from '../../model/projections/mapProjection';
import {createTransformer, type Transformer} from '../../model/projections/transform';
import type {ExportFormat, ExportOptions} from '../../model/protocol/export';
import {getUniqueName} from '../../model/uniqueName';
import type {AssetReader} from '../projections/catalog';
import {planCsv} from './csv';
import type {Dataset, ExportFeature, ExportJob, ExportPlan, ExportPlanner} from './ExportJob';
import {planGeoJson} from './geoJson';
import {planGeoPackage} from './geoPackage';
import {planKml} from './kml';
import {planMif} from './mif/planMif';
import {planShp} from './shp/planShp';
import type {DatasetSummary} from './summarize';
import {planTab} from './tab/planTab';
import {warnAbout, warnIf} from './warnings';

const PLANNERS: Record<ExportFormat, ExportPlanner> = {
  SHP: planShp,
  TAB: planTab,
  MIF: planMif,
  GPKG: planGeoPackage,
  GeoJSON: planGeoJson,
  KML: planKml,
  CSV: planCsv,
};

/** Decides how `dataset` is written, and what that loses. Nothing is read until `write`. */
export function planExport(
  dataset: Dataset,
  summary: DatasetSummary,
  options: ExportOptions,
  assets: AssetReader,
): ExportPlan {
  const {format, csvDialect} = options;
  const isMapInfo = format === 'TAB' || format === 'MIF';
  const crs = getTargetCrs(options, isMapInfo);
  if (!canShareMap(dataset.crs, crs)) {
    throw new AppError(
      'exportNeedsEarthCrs',
      `no transformation: from=${dataset.crs.id}, to=${crs.id}`,
    );
  }
  const transformer = createTransformer(dataset.crs, crs);
  const isStoredAsText = (field: FieldDefinition) =>
    summary.fields[dataset.fields.indexOf(field)].hasForeignValue;
  const job: ExportJob = {
    ...dataset,
    crs,
    fields: dataset.fields.map(field =>
      isStoredAsText(field) ? {name: field.name, type: 'char', width: null} : field,
    ),
    summary: {...summary, bounds: summary.bounds && transformer.transformBounds(summary.bounds)},
    csvDialect,
    assets,
    *readFeatures(content) {
      for (const feature of dataset.readFeatures(content)) {
        yield transformer.isIdentity ? feature : transformFeature(feature, transformer, crs);
      }
    },
  };
  const plan = PLANNERS[format](isMapInfo ? job : addTextField(job));
  const warnings = [
    ...plan.warnings,
    ...warnAbout(
      'storedAsText',
      dataset.fields.filter(isStoredAsText).map(field => field.name),
    ),
    ...warnIf(!isMapInfo && summary.textObjects !== null, 'textObjectsAsPoints'),
    ...warnIf(!isMapInfo && format !== 'KML' && summary.styles.size > 0, 'stylesDropped'),
  ];
  return {...plan, warnings};
}

function getTargetCrs({format, crs}: ExportOptions, isMapInfo: boolean): Crs {
  if (format === 'KML') {
    return WGS84;
  }
  // Only MapInfo can declare an affine system; the others get its underlying projection.
  return crs.affine && !isMapInfo
    ? {...crs, id: `${crs.id}; without affine`, affine: undefined}
    : crs;
}

function transformFeature(
  feature: ExportFeature,
  transformer: Transformer,
  crs: Crs,
): ExportFeature {
  if (!feature.geometry) {
    return feature;
  }
  const geometry = transformer.transformGeometry(feature.geometry);
  if (getGeometryBounds(geometry)?.some(Number.isNaN)) {
    throw new AppError(
      'exportOutsideProjection',
      `feature is outside the domain: id=${feature.id}, crs=${crs.id}`,
      {
        featureId: feature.id,
        projection: crs.name,
      },
    );
  }
  return {...feature, geometry, textObject: transformTextObject(feature, transformer)};
}

/** Carries the text's frame into the target plane. A label line is not carried. */
function transformTextObject(
  {geometry, textObject}: ExportFeature,
  transformer: Transformer,
): ExportFeature['textObject'] {
  if (!textObject || geometry?.type !== 'Point') {
    return textObject;
  }
  const {angle, height, width, mapInfoClauses} = textObject;
  const [x, y] = geometry.coordinates;
  const [originX, originY] = transformer.transformPoint(x, y);
  const transformOffset = (length: number, degrees: number) => {
    const radians = (degrees * Math.PI) / 180;
    const [endX, endY] = transformer.transformPoint(
      x + length * Math.cos(radians),
      y + length * Math.sin(radians),
    );
    return [endX - originX, endY - originY];
  };
  const [baselineX, baselineY] = transformOffset(width ?? height, angle);
  return {
    text: textObject.text,
    angle: ((Math.atan2(baselineY, baselineX) * 180) / Math.PI + 360) % 360,
    height: Math.hypot(...transformOffset(height, angle + 90)),
    width: width && Math.hypot(baselineX, baselineY),
    mapInfoClauses: mapInfoClauses?.replace(/^Label Line.*$/im, '').trim(),
  };
}

/** A format without text objects keeps their text in a field. */
function addTextField(job: ExportJob): ExportJob {
  const {textObjects} = job.summary;
  if (!textObjects) {
    return job;
  }
  const name = getUniqueName(
    'text',
    job.fields.map(field => field.name),
  );
  return {
    ...job,
    fields: [...job.fields, {name, type: 'char', width: null}],
    summary: {...job.summary, fields: [...job.summary.fields, textObjects]},
    *readFeatures(content) {
      for (const feature of job.readFeatures(content)) {
        yield {...feature, values: [...feature.values, feature.textObject?.text ?? null]};
      }
    },
  };
}
