import type {CallOptions} from '../../bridge/EngineClient';
import {
  EXPORT_FORMATS,
  exportFeatures,
  exportVertices,
  listExportWarnings,
} from '../../model/protocol/export';
import type {CsvDialect, ExportRequest, ExportWarning} from '../../model/protocol/export';
import type {LayerContent} from '../../model/protocol/import';
import {createTemporaryDirectory, withTemporaryDirectory} from '../../storage/temporaryDirectory';
import {defineWorkspaceStore} from '../context';
import {settingsStore} from '../shell/settingsStore';
import {deliverFile, type Destination} from './deliverFile';

export type QueryContentBuilder = (
  directory: string,
  options?: CallOptions,
) => Promise<LayerContent>;

interface ExportState {
  /** The dialect that Excel expects in the app's language. */
  getDefaultCsvDialect(): CsvDialect;
  listWarnings(request: ExportRequest): Promise<ExportWarning[]>;
  /** Resolves to the file's name, or to null when the user cancels the save dialog. */
  exportFile(
    request: ExportRequest,
    destination: Destination,
    options?: CallOptions,
  ): Promise<string | null>;
  /** Writes the rows of a query for an `ExportSource`. They last until `signal` aborts. */
  stageContent(
    build: QueryContentBuilder,
    options: CallOptions & {signal: AbortSignal},
  ): Promise<LayerContent>;
  shareVertices(layerId: string, featureId: number): Promise<void>;
}

export const exportStore = defineWorkspaceStore<ExportState>((context, _set, get) => {
  const {engine, services} = context;
  const {files} = services;
  return {
    getDefaultCsvDialect: () =>
      context.getState(settingsStore).language === 'ru' ? 'semicolon' : 'comma',

    listWarnings: request => engine.call(listExportWarnings, request),

    exportFile: (request, destination, options) =>
      withTemporaryDirectory(files, async directory => {
        const path = `${directory}/export`;
        const {fileName} = await engine.call(exportFeatures, {...request, path}, options);
        const {mimeType} = EXPORT_FORMATS[request.format];
        return (await deliverFile(services, destination, {path, fileName, mimeType}))
          ? fileName
          : null;
      }),

    async stageContent(build, options) {
      const directory = await createTemporaryDirectory(files);
      options.signal.addEventListener('abort', () =>
        files.remove(directory).catch(context.reportError),
      );
      return build(directory, options);
    },

    shareVertices: (layerId, featureId) =>
      withTemporaryDirectory(files, async directory => {
        const path = `${directory}/export`;
        const csvDialect = get().getDefaultCsvDialect();
        const {fileName} = await engine.call(exportVertices, {
          layerId,
          featureId,
          csvDialect,
          path,
        });
        await services.share.shareFile({path, fileName, mimeType: EXPORT_FORMATS.CSV.mimeType});
      }),
  };
});
