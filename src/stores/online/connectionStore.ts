import {createId} from '../../model/createId';
import {AppError, isCancellation} from '../../model/errors/AppError';
import type {Connection, ConnectionForm, DatabaseTable} from '../../model/online/connection';
import {getOrigin} from '../../model/online/url';
import {listDatabaseTables} from '../../online/databaseCatalog';
import {SqlEndpoint, TEST_QUERY} from '../../online/SqlEndpoint';
import {defineAppStore} from '../context';
import {createServiceClient} from './createServiceClient';

const DOCUMENT_KIND = 'connection';

interface ConnectionState {
  /** Null until `load` has resolved. */
  connections: Connection[] | null;
  /** The latest listing of each connection, for completion in the SQL window. */
  tablesByConnectionId: Record<string, DatabaseTable[] | undefined>;
  load(): Promise<Connection[]>;
  /** Without `connectionId` it makes a new connection. Resolves to the id. */
  save(form: ConnectionForm, connectionId?: string, lastTestOk?: boolean | null): Promise<string>;
  remove(connectionId: string): Promise<void>;
  /** Sends the test query with the values of the form. Rejects with the cause of a failure. */
  testForm(form: ConnectionForm, connectionId?: string, signal?: AbortSignal): Promise<void>;
  listTables(connectionId: string, signal?: AbortSignal): Promise<DatabaseTable[]>;
  openEndpoint(connectionId: string): Promise<SqlEndpoint>;
}

/** A saved secret is sent only to the origin that it was entered for. */
export function keepsSecret(connection: Connection | undefined, url: string): boolean {
  return Boolean(connection?.secretRef) && getOrigin(connection?.url ?? '') === getOrigin(url);
}

export const connectionStore = defineAppStore<ConnectionState>((context, set, get) => {
  const {appDocuments, services} = context;
  const client = createServiceClient(context);

  async function findConnection(connectionId?: string): Promise<Connection | undefined> {
    return (get().connections ?? (await get().load())).find(({id}) => id === connectionId);
  }

  async function getConnection(connectionId: string): Promise<Connection> {
    const connection = await findConnection(connectionId);
    if (!connection) {
      throw new AppError('connectionMissing', `no connection: connectionId=${connectionId}`);
    }
    return connection;
  }

  async function readSecret(connection: Connection | undefined, url: string): Promise<string> {
    const secretRef = keepsSecret(connection, url) ? connection?.secretRef : null;
    return (secretRef && (await services.secrets.get(secretRef))) || '';
  }

  async function storeConnection(connection: Connection): Promise<void> {
    await appDocuments.put(DOCUMENT_KIND, connection.id, connection);
    await get().load();
  }

  async function recordOutcome(connectionId: string, lastTestOk: boolean): Promise<void> {
    const connection = await findConnection(connectionId);
    if (connection && connection.lastTestOk !== lastTestOk) {
      await storeConnection({...connection, lastTestOk});
    }
  }

  return {
    connections: null,
    tablesByConnectionId: {},

    async load() {
      const connections = await appDocuments.list<Connection>(DOCUMENT_KIND);
      set({connections});
      return connections;
    },

    async save({name, url, user, secret}, connectionId, lastTestOk = null) {
      const previous = await findConnection(connectionId);
      const id = previous?.id ?? createId();
      let secretRef = keepsSecret(previous, url) ? previous?.secretRef ?? null : null;
      if (secret) {
        // A new entry, so that the previous address never gets the new secret if the save fails.
        secretRef = `connection.${createId()}`;
        await services.secrets.set(secretRef, secret);
      }
      await storeConnection({id, name, kind: 'restSql', url, user, secretRef, lastTestOk});
      if (previous?.secretRef && previous.secretRef !== secretRef) {
        await services.secrets.remove(previous.secretRef);
      }
      return id;
    },

    async remove(connectionId) {
      const {secretRef} = await getConnection(connectionId);
      if (secretRef) {
        await services.secrets.remove(secretRef);
      }
      await appDocuments.remove(DOCUMENT_KIND, connectionId);
      await get().load();
    },

    async testForm(form, connectionId, signal) {
      const secret =
        form.secret || (await readSecret(await findConnection(connectionId), form.url));
      await new SqlEndpoint(client, {...form, secret}).queryRows(TEST_QUERY, signal);
    },

    async listTables(connectionId, signal) {
      try {
        const tables = await listDatabaseTables(await get().openEndpoint(connectionId), signal);
        set({tablesByConnectionId: {...get().tablesByConnectionId, [connectionId]: tables}});
        await recordOutcome(connectionId, true);
        return tables;
      } catch (error) {
        if (!isCancellation(error)) {
          await recordOutcome(connectionId, false);
        }
        throw error;
      }
    },

    async openEndpoint(connectionId) {
      const connection = await getConnection(connectionId);
      return new SqlEndpoint(client, {
        ...connection,
        secret: await readSecret(connection, connection.url),
      });
    },
  };
});
