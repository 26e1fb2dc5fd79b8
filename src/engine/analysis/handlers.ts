import type {Handler} from '../runtime/EngineContext';

export const analysisHandlers: Handler[] = [];
