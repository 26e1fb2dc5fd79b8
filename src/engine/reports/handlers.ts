import type {Handler} from '../runtime/EngineContext';

export const reportsHandlers: Handler[] = [];
