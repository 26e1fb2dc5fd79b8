import {styleStore} from '../../../src/stores/cartography/styleStore';
import {archiveStore} from '../../../src/stores/export/archiveStore';
import {exportStore} from '../../../src/stores/export/exportStore';
import {tileCacheStore} from '../../../src/stores/online/tileCacheStore';
import {defineAction} from '../defineAction';

const STALLED_PROGRESS_FRACTION = 0.64;
const CACHED_BYTE_COUNT = 48_500_000;

/** Reports progress, if asked to, and never settles. */
export function stall(control?: {onProgress?(fraction: number): void}): Promise<never> {
  control?.onProgress?.(STALLED_PROGRESS_FRACTION);
  return new Promise(() => {});
}

export const stallStyleSaving = defineAction('stallStyleSaving', context =>
  context
    .getStore(styleStore)
    .setState({setDefaultStyle: () => stall(), setLabelRule: () => stall()}),
);

export const stallArchiveImport = defineAction('stallArchiveImport', context =>
  context.getStore(archiveStore).setState({importWorkspace: stall}),
);

export const stallExport = defineAction('stallExport', context =>
  context
    .getStore(exportStore)
    .setState({exportFile: (_request, _destination, control) => stall(control)}),
);

/** Also makes the cache look filled, since an empty one cannot be cleared. */
export const stallCacheClearing = defineAction('stallCacheClearing', async context => {
  const {cache} = context.getState(tileCacheStore);
  await cache.load();
  cache.clear = stall;
  context.getStore(tileCacheStore).setState({byteCount: CACHED_BYTE_COUNT});
});
