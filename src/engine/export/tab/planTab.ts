import {drainChunks, encodeTextChunks, zipChunks, type ZipMember} from '../chunks';
import {assertRecordFits, ensureField, writeDbf} from '../dbfFile';
import {createTextEncoder} from '../encodings';
import type {ExportJob, ExportPlan} from '../ExportJob';
import {formatColumnType} from '../mapinfo/columns';
import {planTable, type MapInfoTable} from '../mapinfo/planTable';
import {createClauseLookup} from '../mapinfo/styleClauses';
import {warnIf} from '../warnings';
import {createDatColumn} from './datColumns';
import {writeMapBlocks} from './mapBlocks';
import {createMapHeader} from './mapHeader';
import {Grid} from './ObjectContext';
import {MAX_TOOL_COUNT} from './ToolRegistry';

export function planTab(sourceJob: ExportJob): ExportPlan {
  const job = ensureField(sourceJob);
  const table = planTable(job);
  const encode = createTextEncoder(table.encoding);
  const columns = table.columns.map(column => createDatColumn(column, encode));
  assertRecordFits(columns);
  const grid = new Grid(table.coordSys.bounds);

  function* listMembers(): Generator<ZipMember> {
    // The header comes first but describes all blocks, so they are made twice instead of kept.
    const contents = drainChunks(writeMapBlocks(job, grid, encode));
    function* writeMap(): Generator<Uint8Array> {
      yield createMapHeader(table.coordSys, grid, contents);
      yield* writeMapBlocks(job, grid, encode);
    }
    const tabText = formatTabFile(table, Math.max(table.version, contents.version));
    yield [`${job.name}.tab`, encodeTextChunks([tabText], table.encoding)];
    yield [`${job.name}.map`, writeMap()];
    yield [`${job.name}.id`, [contents.idBytes]];
    yield [
      `${job.name}.dat`,
      writeDbf(columns, job.readFeatures('values'), {
        recordCount: job.summary.featureCount,
        languageDriver: 0,
      }),
    ];
  }

  return {
    warnings: [
      ...table.warnings,
      ...table.gridWarnings,
      ...warnIf(hasTooManyStyles(job), 'tooManyStyles'),
    ],
    passCount: 3,
    write: () => zipChunks(listMembers()),
  };
}

function hasTooManyStyles({summary, defaultStyle}: ExportJob): boolean {
  const clauses = [...summary.styles].map(createClauseLookup(defaultStyle));
  const groups = [
    clauses.flatMap(({line, outline}) => [line, outline]),
    clauses.map(({fill}) => fill),
    clauses.map(({symbol}) => symbol),
  ];
  return groups.some(group => new Set(group).size > MAX_TOOL_COUNT);
}

function formatTabFile({charset, columns}: MapInfoTable, version: number): string {
  return [
    '!table',
    `!version ${version}`,
    `!charset ${charset}`,
    '',
    'Definition Table',
    `  Type NATIVE Charset "${charset}"`,
    `  Fields ${columns.length}`,
    ...columns.map(column => `    ${column.name} ${formatColumnType(column)} ;`),
    '',
  ].join('\r\n');
}
