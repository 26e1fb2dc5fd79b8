/**
 * The worker that serves a method. Each lane is one worker with its own memory.
 *
 * Requests of `view` and `raster` share their worker and are never interrupted. The other lanes
 * run one request at a time, and cancelling a running request restarts their worker.
 */
export type Lane = 'view' | 'raster' | 'table' | 'query' | 'open' | 'import' | 'job';

/** Describes one engine method to both sides of the bridge. Both types must survive JSON. */
export interface Method<Params, Result> {
  name: string;
  lane: Lane;
  /** Carries the two types; it is never set. */
  signature?: (params: Params) => Result;
}

export function defineMethod<Params, Result>(name: string, lane: Lane): Method<Params, Result> {
  return {name, lane};
}
