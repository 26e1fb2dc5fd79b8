import type {Handler} from '../runtime/EngineContext';

export const exportHandlers: Handler[] = [];
