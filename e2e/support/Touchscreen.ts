import {setTimeout} from 'node:timers/promises';
import type {CDPSession} from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

export interface DragOptions {
  /** Holds the finger before it moves, as drag-to-reorder needs. */
  holdMs?: number;
  /** Lifts the finger in motion, so that the content keeps moving. */
  isFling?: boolean;
  /** Keeps the finger on the last point until it resolves. */
  holdUntil?(): Promise<void>;
}

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_MS = 700;
/** Longer than gesture-handler's velocity window, so that a release has no velocity. */
const REST_MS = 150;

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction};
}

/** Sends real touch input to a page. Coordinates are CSS pixels of the screen. */
export class Touchscreen {
  constructor(private readonly session: CDPSession) {}

  /** Sends both events at once, so that a slow machine cannot turn the tap into a long press. */
  async tap(point: Point): Promise<void> {
    await Promise.all([this.dispatch('touchStart', [point]), this.dispatch('touchEnd', [])]);
  }

  async doubleTap(point: Point): Promise<void> {
    await Promise.all([this.tap(point), this.tap(point)]);
  }

  async longPress(point: Point): Promise<void> {
    await this.dispatch('touchStart', [point]);
    await setTimeout(LONG_PRESS_MS);
    await this.dispatch('touchEnd', []);
  }

  /** Moves one finger through `points`. The movement before a gesture activates is discarded. */
  async drag(
    points: Point[],
    {holdMs = 0, isFling = false, holdUntil}: DragOptions = {},
  ): Promise<void> {
    await this.dispatch('touchStart', [points[0]]);
    await setTimeout(holdMs);
    for (let index = 1; index < points.length; index++) {
      await this.moveFingers([points[index - 1]], [points[index]]);
    }
    await holdUntil?.();
    if (!isFling) {
      await setTimeout(REST_MS);
    }
    await this.dispatch('touchEnd', []);
  }

  /** Moves two fingers around `center` from `fromDistance` to `toDistance` apart. */
  async pinch(center: Point, fromDistance: number, toDistance: number): Promise<void> {
    const getFingers = (distance: number) =>
      [-0.5, 0.5].map(side => ({x: center.x + side * distance, y: center.y}));
    await this.dispatch('touchStart', getFingers(fromDistance));
    await this.moveFingers(getFingers(fromDistance), getFingers(toDistance));
    await setTimeout(REST_MS);
    await this.dispatch('touchEnd', []);
  }

  private async moveFingers(from: Point[], to: Point[]): Promise<void> {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      await this.dispatch(
        'touchMove',
        from.map((point, index) => interpolatePoint(point, to[index], fraction)),
      );
    }
  }

  private async dispatch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map(({x, y}, id) => ({x, y, id}));
    await this.session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }
}
