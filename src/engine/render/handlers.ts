import type {Handler} from '../runtime/EngineContext';

export const renderHandlers: Handler[] = [];
