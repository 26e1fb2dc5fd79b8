import type {Handler} from '../runtime/EngineContext';

export const projectionsHandlers: Handler[] = [];
