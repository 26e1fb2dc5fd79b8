import type {CallOptions} from '../../bridge/EngineClient';
import {AppError, isCancellation} from '../../model/errors/AppError';
import type {Field} from '../../model/feature';
import {getVectorLayer, isVectorLayer, type VectorLayer} from '../../model/layer';
import {BYTES_PER_MEGABYTE} from '../../model/limits';
import {buildSnapshot} from '../../model/protocol/import';
import type {Lane} from '../../model/protocol/method';
import type {FileSource, ScanResults} from '../../model/source';
import {deleteLayerHistory} from '../../storage/history';
import {storeLayerContent} from '../../storage/layerContent';
import {defineWorkspaceStore} from '../context';
import {workspaceStore} from './workspaceStore';

/** The first frame of a larger layer takes about `FIRST_FRAME_MS`, and an import would slow it. */
const MAX_UNDELAYED_FEATURE_COUNT = 50_000;
const FIRST_FRAME_MS = 250;
/** A worker that has read a larger source holds memory that the next step needs. */
const MAX_SMALL_SOURCE_BYTES = 32 * BYTES_PER_MEGABYTE;

interface LayerImportState {
  /** From 0 to 1, for each layer whose rows are being stored. Removing the layer cancels it. */
  progressByLayerId: Record<string, number>;
  /** Stores the rows of a `loading` layer. If that fails, the layer is removed. */
  importLayer(layerId: string, scanResults?: ScanResults): Promise<void>;
  /** Starts again the imports that were interrupted. */
  resumeImports(): void;
  /** Reads the source of an unedited layer again. */
  reopenWithEncoding(layerId: string, encoding: string, options?: CallOptions): Promise<void>;
}

function listColumns(fields: Field[]): string {
  return fields.map(field => field.column).join();
}

/** Adding or deleting a field leaves the revision as it is, so it shows only against the source. */
function assertUnedited(layer: VectorLayer, sourceFields = layer.fields): void {
  if (layer.revision > 0 || listColumns(layer.fields) !== listColumns(sourceFields)) {
    throw new AppError('layerAlreadyEdited', `layer was edited: name=${layer.name}`, {
      layerName: layer.name,
    });
  }
}

export const layerImportStore = defineWorkspaceStore<LayerImportState>((context, set, get) => {
  const {engine, repository} = context;
  const hasLayer = (layerId: string) => repository.state.layers.some(({id}) => id === layerId);
  const getSource = (layerId: string) =>
    getVectorLayer(repository.state.layers, layerId).source as FileSource;

  function setProgress(layerId: string, fraction: number | null): void {
    const progressByLayerId = {...get().progressByLayerId, [layerId]: fraction ?? 0};
    if (fraction === null) {
      delete progressByLayerId[layerId];
    }
    set({progressByLayerId});
  }

  function freeWorker(lane: Lane, {files}: FileSource): void {
    if (files.reduce((sum, {size}) => sum + size, 0) > MAX_SMALL_SOURCE_BYTES) {
      context.engineClient.stopIdleLane(lane);
    }
  }

  async function storeSource(
    layerId: string,
    source: FileSource,
    options?: CallOptions,
    scanResults?: ScanResults,
  ): Promise<void> {
    freeWorker('open', source);
    await storeLayerContent(
      repository,
      layerId,
      async (directory, {onPart}) => {
        const content = await engine.call(
          buildSnapshot,
          {source, directory, scanResults},
          {...options, onPart},
        );
        freeWorker('import', source);
        return content;
      },
      async (transaction, properties) => {
        const layer = transaction.getVectorLayer(layerId);
        assertUnedited(layer, layer.state === 'ready' ? properties.fields : layer.fields);
        transaction.releaseSnapshot(layer);
        transaction.replaceLayer({...layer, ...properties, source});
        await deleteLayerHistory(transaction, layerId);
      },
    );
  }

  return {
    progressByLayerId: {},

    async importLayer(layerId, scanResults) {
      const controller = new AbortController();
      const unsubscribe = repository.subscribe(() => !hasLayer(layerId) && controller.abort());
      const onProgress = (fraction: number) => setProgress(layerId, fraction);
      try {
        onProgress(0);
        const {featureCount} = getVectorLayer(repository.state.layers, layerId);
        if (featureCount > MAX_UNDELAYED_FEATURE_COUNT) {
          await new Promise<void>(resolve => setTimeout(resolve, FIRST_FRAME_MS));
          if (context.closeSignal.aborted) {
            return;
          }
        }
        await storeSource(
          layerId,
          getSource(layerId),
          {signal: controller.signal, onProgress},
          scanResults,
        );
      } catch (error) {
        if (hasLayer(layerId) && !isCancellation(error) && !context.closeSignal.aborted) {
          await context.getState(workspaceStore).removeLayer(layerId);
          throw error;
        }
      } finally {
        unsubscribe();
        setProgress(layerId, null);
      }
    },

    resumeImports() {
      for (const layer of repository.state.layers.filter(isVectorLayer)) {
        if (layer.state === 'loading') {
          get().importLayer(layer.id).catch(context.reportError);
        }
      }
    },

    async reopenWithEncoding(layerId, encoding, options) {
      assertUnedited(getVectorLayer(repository.state.layers, layerId));
      const source = getSource(layerId);
      await storeSource(
        layerId,
        {...source, encoding, options: {...source.options, encoding}},
        options,
      );
    },
  };
});
