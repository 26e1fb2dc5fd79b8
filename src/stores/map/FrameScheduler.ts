import {EMPTY_DISPLAY_LIST} from '../../model/displayList';
import type {DisplayList, ImageItem} from '../../model/displayList';
import {isCancellation, serializeError} from '../../model/errors/AppError';
import type {SerializedError} from '../../model/errors/AppError';
import type {Viewport} from '../../model/viewport';
import type {EarlyImage, Frame, FrameSource} from './frameSource';

/** The second request keeps the worker busy while the first result crosses the bridge. */
const MAX_REQUESTS_PER_QUEUE = 2;
/** How long a finished frame waits for the others, so that they are usually painted together. */
export const PUBLISH_DELAY_MS = 200;

export interface FrameSet {
  /** Bottom first. */
  frames: Frame[];
  /** True when every source has answered for the current viewport. */
  isComplete: boolean;
  errorsBySourceId: Record<string, SerializedError>;
}

interface SourceState {
  source: FrameSource;
  isStale: boolean;
  runningRequest: AbortController | null;
  lastDurationMs: number;
  result: Pick<Frame, 'viewport' | 'displayList'> | null;
  error: SerializedError | null;
}

/** Keeps a frame of each source current, with at most one running request for each. */
export class FrameScheduler {
  private states: SourceState[] = [];
  private viewport: Viewport | null = null;
  private publishTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly onFrames: (frameSet: FrameSet) => void,
    private readonly onEarlyImage?: (image: EarlyImage) => void,
  ) {}

  /** `sources` is bottom first. `viewport` is compared by identity. */
  update(sources: FrameSource[], viewport: Viewport): void {
    const previousStates = this.states;
    const isMoved = viewport !== this.viewport;
    const isReprojected = viewport.projection !== this.viewport?.projection;
    const isRearranged =
      sources.length !== previousStates.length ||
      sources.some(({id, opacity}, index) => {
        const previous = previousStates[index].source;
        return id !== previous.id || opacity !== previous.opacity;
      });
    this.viewport = viewport;
    this.states = sources.map(source => {
      const state = isReprojected
        ? undefined
        : previousStates.find(other => other.source.id === source.id);
      if (!state) {
        return {
          source,
          isStale: true,
          runningRequest: null,
          lastDurationMs: 0,
          result: null,
          error: null,
        };
      }
      state.isStale ||= isMoved || !areSameValues(state.source.dependencies, source.dependencies);
      state.source = source;
      return state;
    });
    for (const state of previousStates) {
      if (!this.states.includes(state) || (state.isStale && state.source.queue === null)) {
        state.runningRequest?.abort();
        state.runningRequest = null;
      }
    }
    this.startRequests();
    if (isRearranged || isReprojected || sources.length === 0) {
      this.schedulePublishing();
    }
  }

  /** Requests again the frames that failed. */
  retry(): void {
    for (const state of this.states) {
      state.isStale ||= state.error !== null;
    }
    this.startRequests();
  }

  dispose(): void {
    this.states.forEach(state => state.runningRequest?.abort());
    this.states = [];
    this.cancelPublishing();
  }

  private startRequests(): void {
    const waitingStates = this.states
      .filter(state => state.isStale && !state.runningRequest)
      .sort((first, second) => first.lastDurationMs - second.lastDurationMs);
    const busyQueues = this.states
      .filter(state => state.runningRequest)
      .map(state => state.source.queue);
    for (const state of waitingStates) {
      const {queue} = state.source;
      const runningCount = busyQueues.filter(busyQueue => busyQueue === queue).length;
      if (this.viewport && (queue === null || runningCount < MAX_REQUESTS_PER_QUEUE)) {
        busyQueues.push(queue);
        this.requestFrame(state, this.viewport);
      }
    }
  }

  private async requestFrame(state: SourceState, viewport: Viewport): Promise<void> {
    const request = new AbortController();
    const {signal} = request;
    const startTime = Date.now();
    state.isStale = false;
    state.runningRequest = request;
    const showPartialFrame = (displayList: DisplayList) => {
      if (!signal.aborted) {
        state.result = {viewport, displayList};
        this.schedulePublishing();
      }
    };
    let earlyImageCount = 0;
    const paintAhead = (item: ImageItem) => {
      if (!signal.aborted) {
        this.onEarlyImage?.({sourceId: state.source.id, viewport, item, index: earlyImageCount++});
      }
    };
    let displayList = EMPTY_DISPLAY_LIST;
    let error: SerializedError | null = null;
    try {
      displayList = await state.source.render({
        viewport,
        medium: 'screen',
        signal,
        showPartialFrame,
        paintAhead,
      });
    } catch (cause) {
      error = isCancellation(cause) ? null : serializeError(cause);
    }
    if (!signal.aborted) {
      state.runningRequest = null;
      state.lastDurationMs = Date.now() - startTime;
      state.result = {viewport, displayList};
      state.error = error;
      this.startRequests();
      this.schedulePublishing();
    }
  }

  isComplete(): boolean {
    return !this.states.some(isPending);
  }

  /** True while a frame is awaited from the engine. Frames from the network may never come. */
  isWaitingForEngine(): boolean {
    return this.states.some(state => state.source.queue !== null && isPending(state));
  }

  /** Waiting is of use only where an outdated frame would be painted again in the meantime. */
  private schedulePublishing(): void {
    if (!this.states.some(state => isPending(state) && state.result)) {
      this.publish();
    } else {
      this.publishTimer ??= setTimeout(() => this.publish(), PUBLISH_DELAY_MS);
    }
  }

  private cancelPublishing(): void {
    if (this.publishTimer !== null) {
      clearTimeout(this.publishTimer);
      this.publishTimer = null;
    }
  }

  private publish(): void {
    this.cancelPublishing();
    const frames: Frame[] = [];
    const errorsBySourceId: FrameSet['errorsBySourceId'] = {};
    for (const {source, result, error} of this.states) {
      if (result) {
        frames.push({...result, opacity: source.opacity, group: source.group});
      }
      if (error) {
        errorsBySourceId[source.id] = error;
      }
    }
    this.onFrames({frames, isComplete: this.isComplete(), errorsBySourceId});
  }
}

function isPending(state: SourceState): boolean {
  return state.isStale || state.runningRequest !== null;
}

function areSameValues(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}
