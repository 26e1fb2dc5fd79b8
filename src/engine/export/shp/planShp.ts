import type {GeometryKind} from '../../../model/geometry';
import {createEmptyExtent, extendExtent} from '../../../model/geometryParts';
import {LANGUAGE_DRIVER_IDS} from '../../formats/dbf/dbfLayout';
import {SHP_HEADER} from '../../formats/shp/shpLayout';
import {formatWkt} from '../../projections/wkt/formatWkt';
import {drainChunks, encodeTextChunks, zipChunks, type ZipMember} from '../chunks';
import {
  assertRecordFits,
  ensureField,
  MAX_DBF_NAME_BYTES,
  MAX_DBF_TEXT_BYTES,
  writeDbf,
  type DbfColumnWriter,
} from '../dbfFile';
import {
  createTextEncoder,
  getMaxByteCount,
  getOriginalEncoding,
  selectEncoding,
} from '../encodings';
import type {ExportFeature, ExportJob, ExportPlan, FeatureContent} from '../ExportJob';
import {fitNames, warnAboutRenames} from '../fieldNames';
import {warnAbout, warnIf} from '../warnings';
import {createDbfColumn, isStoredAsDbfText} from './dbfColumns';
import {createShpHeader, writeShpRecords, type ShapeLayout} from './shpFile';

/** The limit of dBASE, which ArcGIS enforces. */
const MAX_FIELD_COUNT = 255;
const KIND_SUFFIXES: Record<GeometryKind, string> = {
  point: 'points',
  line: 'lines',
  polygon: 'polygons',
};
/** The records are measured, then written, and then the attributes are written. */
const PASSES_PER_SHAPEFILE = 3;

export function planShp(sourceJob: ExportJob): ExportPlan {
  const job = ensureField(sourceJob);
  const {fields, summary} = job;
  const originalEncoding = getOriginalEncoding(job);
  const encoding = selectEncoding(job, originalEncoding);
  const encode = createTextEncoder(encoding);
  const names = fitNames(
    fields.map(field => field.name),
    MAX_DBF_NAME_BYTES,
    encode,
  );
  const columns = fields.map((field, index) => ({
    ...createDbfColumn(field, summary.fields[index], encoding),
    nameBytes: encode(names[index]),
  }));
  assertRecordFits(columns);
  const kinds: GeometryKind[] =
    summary.geometryKinds.length > 0 ? summary.geometryKinds : ['point'];
  const getName = (kind: GeometryKind) =>
    kinds.length > 1 ? `${job.name}_${KIND_SUFFIXES[kind]}` : job.name;
  const cutFields = fields.filter(
    (_, index) => getMaxByteCount(summary.fields[index], encoding) > MAX_DBF_TEXT_BYTES,
  );
  const timeFields = fields.filter(field => field.type === 'date' && isStoredAsDbfText(field));

  function* listMembers(): Generator<ZipMember> {
    for (const kind of kinds) {
      yield* listShapefileMembers(job, getName(kind), kind, columns, encoding);
    }
  }

  return {
    warnings: [
      ...warnAboutRenames(fields, names),
      ...warnAbout(
        'textCut',
        cutFields.map(field => field.name),
      ),
      ...warnAbout(
        'storedAsText',
        timeFields.map(field => field.name),
      ),
      ...warnIf(fields.length > MAX_FIELD_COUNT, 'tooManyFields', [String(MAX_FIELD_COUNT)]),
      ...warnIf(
        kinds.length > 1,
        'splitByGeometry',
        kinds.map(kind => `${getName(kind)}.shp`),
      ),
      ...warnIf(originalEncoding !== null && originalEncoding !== encoding, 'encodingChanged', [
        encoding,
      ]),
    ],
    passCount: PASSES_PER_SHAPEFILE * kinds.length,
    write: () => zipChunks(listMembers()),
  };
}

/** A feature without geometry goes into the first shapefile. */
function* readFeaturesOfKind(
  job: ExportJob,
  kind: GeometryKind,
  content: FeatureContent,
): Generator<ExportFeature> {
  const kinds = job.summary.geometryKinds;
  for (const feature of job.readFeatures(kinds.length > 1 ? 'all' : content)) {
    const extent = createEmptyExtent();
    if (feature.geometry && kinds.length > 1) {
      extendExtent(extent, feature.geometry);
    }
    if (extent.bounds ? extent.geometryKinds.includes(kind) : kind === (kinds[0] ?? kind)) {
      yield feature;
    }
  }
}

function* listShapefileMembers(
  job: ExportJob,
  name: string,
  kind: GeometryKind,
  columns: DbfColumnWriter[],
  encoding: string,
): Generator<ZipMember> {
  const {hasZ, hasM, geometryTypes} = job.summary;
  const isMultipoint = geometryTypes.has('MultiPoint') || geometryTypes.has('GeometryCollection');
  const layout: ShapeLayout = {kind, isMultipoint, hasZ, hasM};
  const {entries, recordCount, shpSize, ranges} = drainChunks(
    writeShpRecords(readFeaturesOfKind(job, kind, 'geometry'), layout),
  );

  function* writeShp(): Generator<Uint8Array> {
    yield createShpHeader(shpSize, layout, ranges);
    yield* writeShpRecords(readFeaturesOfKind(job, kind, 'geometry'), layout);
  }

  const languageDriver = LANGUAGE_DRIVER_IDS[encoding]?.[0] ?? 0;
  yield [`${name}.shp`, writeShp()];
  yield [
    `${name}.shx`,
    [createShpHeader(SHP_HEADER.size + entries.length, layout, ranges), entries],
  ];
  yield [
    `${name}.dbf`,
    writeDbf(columns, readFeaturesOfKind(job, kind, 'values'), {recordCount, languageDriver}),
  ];
  yield [`${name}.prj`, encodeTextChunks([formatWkt(job.crs, 'esri', job.assets)])];
  yield [`${name}.cpg`, encodeTextChunks([encoding.replace(/^(windows-|cp)/, '').toUpperCase()])];
}
