import type {Handler} from '../runtime/EngineContext';

export const formatsHandlers: Handler[] = [];
