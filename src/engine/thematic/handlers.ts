import type {Handler} from '../runtime/EngineContext';

export const thematicHandlers: Handler[] = [];
