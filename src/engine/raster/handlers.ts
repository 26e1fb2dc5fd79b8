import type {Handler} from '../runtime/EngineContext';

export const rasterHandlers: Handler[] = [];
