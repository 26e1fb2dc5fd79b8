import path from 'node:path';

/** The native builds bundle this directory. */
export const ENGINE_BUILD_DIRECTORY = path.resolve(__dirname, '../build/engine');
