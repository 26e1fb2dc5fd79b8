import type {Handler} from '../runtime/EngineContext';

export const editingHandlers: Handler[] = [];
