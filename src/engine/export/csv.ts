import Papa from 'papaparse';
import type {AttributeValue} from '../../model/feature';
import type {Geometry} from '../../model/geometry';
import {forEachPart, PartKind} from '../../model/geometryParts';
import {WGS84, type Crs} from '../../model/projections/crs';
import type {CsvDialect} from '../../model/protocol/export';
import {getUniqueName} from '../../model/uniqueName';
import {formatWkt} from '../geometry/wkt';
import {encodeTextChunks} from './chunks';
import type {ExportJob, ExportPlan} from './ExportJob';
import {isFormula} from './summarize';
import {warnAbout, warnIf} from './warnings';

/** Without it Excel reads UTF-8 in the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

function formatCell(value: AttributeValue, dialect: CsvDialect): string {
  if (typeof value === 'number') {
    return dialect === 'semicolon' ? String(value).replace('.', ',') : String(value);
  }
  const text = String(value ?? '');
  return isFormula(text) ? `'${text}` : text;
}

function* formatRows(rows: Iterable<AttributeValue[]>, dialect: CsvDialect): Generator<string> {
  const delimiter = dialect === 'semicolon' ? ';' : ',';
  yield BYTE_ORDER_MARK;
  for (const row of rows) {
    yield `${Papa.unparse([row.map(value => formatCell(value, dialect))], {delimiter})}\r\n`;
  }
}

/** Never X and Y, which Russian surveyors read the other way round. */
function getAxisNames(crs: Crs, hasZ: boolean, hasM: boolean): string[] {
  const names = crs.kind === 'geographic' ? ['longitude', 'latitude'] : ['easting', 'northing'];
  return [...names, ...(hasZ ? ['z'] : []), ...(hasM ? ['m'] : [])];
}

export function planCsv(job: ExportJob): ExportPlan {
  const {fields, summary, crs} = job;
  const formulaFields = fields.filter(
    (field, index) => summary.fields[index].hasFormula || isFormula(field.name),
  );
  return {
    warnings: [
      ...warnIf(summary.geometryTypes.size > 0 && crs.id !== WGS84.id, 'crsNotStored'),
      ...warnAbout(
        'formulasEscaped',
        formulaFields.map(field => field.name),
      ),
    ],
    passCount: 1,
    write: () => encodeTextChunks(formatRows(listFeatureRows(job), job.csvDialect)),
  };
}

/** Plain points get a column for each axis, and other geometries one of WKT. */
function* listFeatureRows({
  fields,
  summary,
  crs,
  readFeatures,
}: ExportJob): Generator<AttributeValue[]> {
  const {geometryTypes, hasZ, hasM} = summary;
  const isPoints = geometryTypes.size === 1 && geometryTypes.has('Point') && !hasM;
  const wktNames = geometryTypes.size > 0 ? ['WKT'] : [];
  const geometryNames = isPoints ? getAxisNames(crs, hasZ, false) : wktNames;
  // A field gives way, so that readers find the geometry under its usual name.
  const names = [...geometryNames];
  fields.forEach(field => names.push(getUniqueName(field.name, names)));
  yield names;
  for (const {geometry, values} of readFeatures()) {
    const cells = geometryNames.map((_, axis) =>
      isPoints && geometry?.type === 'Point'
        ? geometry.coordinates[axis] ?? null
        : geometry && formatWkt(geometry),
    );
    yield [...cells, ...values];
  }
}

/** Lists the vertices of each point, line and ring, without the one that closes a ring. */
export function writeVertexCsv(
  geometry: Geometry | null,
  crs: Crs,
  dialect: CsvDialect,
): Iterable<Uint8Array> {
  const rows: number[][] = [];
  let partNumber = 0;
  if (geometry) {
    forEachPart(geometry, (positions, kind) => {
      partNumber++;
      const isRing = kind === PartKind.shell || kind === PartKind.hole;
      (isRing ? positions.slice(0, -1) : positions).forEach((position, index) =>
        rows.push([partNumber, index + 1, ...position]),
      );
    });
  }
  const hasM = geometry?.hasM === true;
  const hasZ = rows[0]?.length > (hasM ? 5 : 4);
  return encodeTextChunks(
    formatRows([['part', 'vertex', ...getAxisNames(crs, hasZ, hasM)], ...rows], dialect),
  );
}
