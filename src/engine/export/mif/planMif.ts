import type {AttributeValue} from '../../../model/feature';
import {formatCoordSys} from '../../projections/mapInfo/coordSys';
import {MAX_UTF8_BYTES_PER_CODE_UNIT} from '../ByteWriter';
import {encodeTextChunks, zipChunks} from '../chunks';
import {createTextEncoder, cutToBytes, type TextEncoderFunction} from '../encodings';
import type {ExportJob, ExportPlan} from '../ExportJob';
import {formatColumnType, type MapInfoColumn} from '../mapinfo/columns';
import {planTable, type MapInfoTable} from '../mapinfo/planTable';
import {createClauseLookup} from '../mapinfo/styleClauses';
import {formatMifObject} from './mifObjects';

const MULTIPOINT_VERSION = 650;
const DATE_DIGIT_COUNTS = {Date: 8, Time: 9, DateTime: 17};

export function planMif(job: ExportJob): ExportPlan {
  const table = planTable(job);
  return {
    warnings: table.warnings,
    passCount: 2,
    write: () =>
      zipChunks([
        [`${job.name}.mif`, encodeTextChunks(writeMif(job, table), table.encoding)],
        [`${job.name}.mid`, encodeTextChunks(writeMid(job, table), table.encoding)],
      ]),
  };
}

function* writeMif(
  job: ExportJob,
  {version, charset, coordSys, columns}: MapInfoTable,
): Generator<string> {
  const {geometryTypes} = job.summary;
  const hasMultipoints = geometryTypes.has('MultiPoint') || geometryTypes.has('GeometryCollection');
  yield [
    `Version ${Math.max(version, hasMultipoints ? MULTIPOINT_VERSION : 0)}`,
    `Charset "${charset}"`,
    'Delimiter ","',
    formatCoordSys(coordSys),
    `Columns ${columns.length}`,
    ...columns.map(column => `  ${column.name} ${formatColumnType(column).replace(/ /g, '')}`),
    'Data\r\n\r\n',
  ].join('\r\n');
  const getClauses = createClauseLookup(job.defaultStyle);
  for (const feature of job.readFeatures('geometry')) {
    yield formatMifObject(feature, getClauses(feature.style)).replaceAll('\n', '\r\n');
  }
}

function* writeMid(job: ExportJob, {columns, encoding}: MapInfoTable): Generator<string> {
  const encode = createTextEncoder(encoding);
  for (const {values} of job.readFeatures('values')) {
    yield `${columns
      .map((column, index) => formatValue(values[index], column, encode))
      .join(',')}\r\n`;
  }
}

function formatValue(
  value: AttributeValue,
  column: MapInfoColumn,
  encode: TextEncoderFunction,
): string {
  const text = String(value ?? '');
  switch (column.type) {
    case 'Char': {
      const mayExceedWidth = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > column.width;
      const fitted = mayExceedWidth ? cutToBytes(text, column.width, encode) : text;
      return `"${fitted.replaceAll('"', '""')}"`;
    }
    case 'Logical':
      return value ? 'T' : 'F';
    case 'Date':
    case 'Time':
    case 'DateTime':
      // An empty line would not count as a row, so an absent date is an empty text.
      return text ? text.replace(/\D/g, '').padEnd(DATE_DIGIT_COUNTS[column.type], '0') : '""';
    case 'Decimal':
      return Number(value).toFixed(column.precision);
    default:
      return text || '0';
  }
}
