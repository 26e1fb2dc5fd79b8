import {createId} from '../../model/createId';
import {isCancellation, serializeError, type SerializedError} from '../../model/errors/AppError';
import {getLayerDirectory, getParentDirectory} from '../../model/paths';
import {buildRasterPyramid} from '../../model/protocol/raster';
import type {RasterLayer, RasterPyramid} from '../../model/rasterLayer';
import {splitLargeFile} from '../../storage/segmentedFiles';
import type {WorkspaceTransaction} from '../../storage/WorkspaceTransaction';
import {defineWorkspaceStore} from '../context';
import {getRasterLayer} from './getRasterLayer';

const PYRAMID_FILE_NAME = 'pyramid.bin';

export type PyramidJob =
  | {state: 'building'; fraction: number | null}
  | {state: 'failed'; error: SerializedError};

interface PyramidState {
  /** By layer id. A build goes on when its screen is left. */
  jobs: Record<string, PyramidJob | undefined>;
  /** Resolves when the build has ended; a failure is left in `jobs`. */
  buildPyramid(layerId: string): Promise<void>;
  cancelBuild(layerId: string): void;
  removePyramid(layerId: string): Promise<void>;
}

function replacePyramid(
  transaction: WorkspaceTransaction,
  layerId: string,
  pyramid: RasterPyramid | null,
): void {
  const layer = getRasterLayer(transaction.state.layers, layerId);
  if (layer.pyramidPath) {
    transaction.releasedPaths.push(getParentDirectory(layer.pyramidPath));
  }
  const updated: RasterLayer = {...layer, pyramid, pyramidPath: pyramid?.file.path ?? null};
  transaction.replaceLayer(updated);
}

export const pyramidStore = defineWorkspaceStore<PyramidState>((context, set) => {
  const {repository} = context;
  const controllers = new Map<string, AbortController>();

  function setJob(layerId: string, job: PyramidJob | undefined): void {
    set(({jobs}) => ({jobs: {...jobs, [layerId]: job}}));
  }

  function writePyramid(layerId: string, signal: AbortSignal): Promise<void> {
    const layer = getRasterLayer(repository.state.layers, layerId);
    const directory = `${getLayerDirectory(context.workspaceId, layerId)}/${createId()}`;
    const path = `${directory}/${PYRAMID_FILE_NAME}`;
    const onProgress = (fraction: number) => setJob(layerId, {state: 'building', fraction});
    return repository.withPendingDirectory(directory, async () => {
      const {size, levelCount} = await context.engine.call(
        buildRasterPyramid,
        {layer, path},
        {signal, onProgress},
      );
      const file = await splitLargeFile(repository.files, {name: PYRAMID_FILE_NAME, path, size});
      if (!signal.aborted) {
        await repository.update(async transaction => {
          replacePyramid(transaction, layerId, {file, levelCount});
          await transaction.keepPath(directory);
        });
      }
    });
  }

  repository.subscribe(({layers}) => {
    for (const [layerId, controller] of controllers) {
      if (!layers.some(layer => layer.id === layerId)) {
        controller.abort();
      }
    }
  });

  return {
    jobs: {},

    async buildPyramid(layerId) {
      if (controllers.has(layerId)) {
        return;
      }
      const controller = new AbortController();
      controllers.set(layerId, controller);
      setJob(layerId, {state: 'building', fraction: null});
      try {
        await writePyramid(layerId, controller.signal);
        setJob(layerId, undefined);
      } catch (error) {
        setJob(
          layerId,
          isCancellation(error) ? undefined : {state: 'failed', error: serializeError(error)},
        );
      } finally {
        controllers.delete(layerId);
      }
    },

    cancelBuild: layerId => controllers.get(layerId)?.abort(),

    removePyramid: layerId =>
      repository.update(transaction => replacePyramid(transaction, layerId, null)),
  };
});
