import type {Handler} from '../runtime/EngineContext';

export const onlineHandlers: Handler[] = [];
