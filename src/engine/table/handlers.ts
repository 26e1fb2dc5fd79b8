import type {Handler} from '../runtime/EngineContext';

export const tableHandlers: Handler[] = [];
