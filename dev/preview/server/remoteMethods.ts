import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {DatabaseConnection, SqlValue} from '../../../src/services/database';
import type {PickedFile} from '../../../src/services/documentPicker';
import type {NodeServices} from '../../node/createNodeServices';
import {createPickedFile} from '../../node/nodeDocumentPicker';
import {SAMPLE_DATA_DIRECTORY} from '../../projectPaths';
import type {PreviewSession} from '../protocol';

export type RemoteMethods = ReturnType<typeof createRemoteMethods>;

/** The functions that the browser stand-ins call, by service. */
export function createRemoteMethods(
  services: NodeServices,
  isInteractive: boolean,
  pickedUris: Set<string>,
) {
  const {database, documentPicker, files, pdf, secrets, settings, share} = services;
  const connections = new Map<number, DatabaseConnection>();
  let connectionCount = 0;

  function getConnection(connectionId: number): DatabaseConnection {
    const connection = connections.get(connectionId);
    if (!connection) {
      throw new Error(`Database connection ${connectionId} was closed by a newer preview page`);
    }
    return connection;
  }

  function grantAccess(pickedFiles: PickedFile[]): PickedFile[] {
    pickedFiles.forEach(file => pickedUris.add(file.uri));
    return pickedFiles;
  }

  return {
    session: {
      /** A page load is a launch of the app, so the previous page's connections end. */
      async start(): Promise<PreviewSession> {
        connections.clear();
        database.closeAll();
        const dataDirectory = files.getAbsolutePath('');
        return {dataDirectory, locale: settings.getSystemLocale(), isInteractive};
      },
      listSampleFiles: async () =>
        grantAccess(
          readdirSync(SAMPLE_DATA_DIRECTORY, {withFileTypes: true})
            .filter(entry => entry.isFile() && !entry.name.endsWith('.md'))
            .map(entry => createPickedFile(path.join(SAMPLE_DATA_DIRECTORY, entry.name))),
        ),
    },
    database: {
      async open(databasePath: string) {
        const connection = await database.open(databasePath);
        connections.set(++connectionCount, connection);
        return connectionCount;
      },
      execute: async (connectionId: number, sql: string, parameters?: SqlValue[]) =>
        getConnection(connectionId).execute(sql, parameters),
      close: async (connectionId: number) => getConnection(connectionId).close(),
    },
    files: {
      ...files,
      async copyPickedFile(file: PickedFile, destinationPath: string) {
        if (!pickedUris.has(file.uri)) {
          throw new Error(`File ${file.uri} was not offered by the picker`);
        }
        await files.copyPickedFile(file, destinationPath);
      },
    },
    documentPicker: {
      pickFiles: async (...options: Parameters<typeof documentPicker.pickFiles>) =>
        grantAccess(await documentPicker.pickFiles(...options)),
      pickDirectory: documentPicker.pickDirectory,
      saveFile: documentPicker.saveFile,
    },
    secrets,
    settings,
    pdf,
    share: {shareFile: share.shareFile},
  };
}
