import type {Connection} from '../../model/online/connection';
import {WGS84, type Crs} from '../../model/projections/crs';
import {
  describeRows,
  readRows,
  savePages,
  type ReplyFile,
  type RowsDescription,
} from '../../model/protocol/online';
import type {WorkspaceContext} from '../context';
import {resolveSrid} from '../online/addOnlineLayers';
import {connectionStore} from '../online/connectionStore';
import {createServiceClient} from '../online/createServiceClient';
import type {QueryRows, QueryTarget} from './queryTarget';

/** The result grid reads the latest reply of a workspace; the one before it is removed. */
const latestReplies = new WeakMap<WorkspaceContext, ReplyFile>();

/** Geometry without a known SRID is taken to be in the map's system. */
async function findResultCrs(context: WorkspaceContext, {srid}: RowsDescription): Promise<Crs> {
  return (await resolveSrid(context, srid)) ?? context.repository.state.mapProjection?.crs ?? WGS84;
}

async function runRemoteQuery(
  context: WorkspaceContext,
  connection: Connection,
  sql: string,
  signal: AbortSignal,
): Promise<QueryRows> {
  const {engine} = context;
  const client = createServiceClient(context);
  const endpoint = await context.getState(connectionStore).openEndpoint(connection.id);
  const file = await client.fetchFile(endpoint.createRequest(sql, signal));
  const previousFile = latestReplies.get(context);
  latestReplies.set(context, file);
  if (previousFile) {
    await client.removeFile(previousFile);
  }
  const description = await engine.call(describeRows, file, {signal});
  const {columns, rowCount, geometryColumn} = description;
  const crs = await findResultCrs(context, description);
  const decoding = {type: 'rows', crs, geometryColumn} as const;
  return {
    kind: 'rows',
    columns,
    rowCount,
    crs: geometryColumn === null ? null : crs,
    measureMethods: [],
    loadRows: (offset, limit) => engine.call(readRows, {...file, offset, limit, geometryColumn}),
    findFeatures: null,
    buildLayer: (directory, options) =>
      engine.call(savePages, {pages: [file], decoding, directory}, options),
  };
}

/** Returns a target for each saved database connection. */
export async function listConnectionTargets(context: WorkspaceContext): Promise<QueryTarget[]> {
  const {load, tablesByConnectionId} = context.getState(connectionStore);
  return (await load()).map(connection => ({
    id: connection.id,
    name: connection.name,
    tables: (tablesByConnectionId[connection.id] ?? []).map(({name}) => ({name, columnNames: []})),
    run: (sql, signal) => runRemoteQuery(context, connection, sql, signal),
  }));
}
