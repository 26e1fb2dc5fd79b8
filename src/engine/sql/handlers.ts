import type {Handler} from '../runtime/EngineContext';

export const sqlHandlers: Handler[] = [];
